module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Drizzle's generated migrations import their SQL files as text.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
