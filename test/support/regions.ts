export const US = { code: 'US', language: 'en', currency: 'USD', decimalMark: '.' };

export const GERMANY = { code: 'DE', language: 'en', currency: 'EUR', decimalMark: ',' };
