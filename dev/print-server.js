const { json } = require('node:stream/consumers');

const { chromium } = require('@playwright/test');

const { findChromium } = require('./find-chromium');

const POINTS_PER_INCH = 72;
const THIS_MACHINE = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** A page cannot make a PDF, so the preview posts its HTML here and Chromium prints it. */
function printServer(request, response, next) {
  if (request.url !== '/print' || !THIS_MACHINE.includes(request.socket.remoteAddress))
    return next();
  json(request)
    .then(print)
    .then(
      (pdf) => response.end(pdf),
      (error) => response.writeHead(500).end(error.message),
    );
}

async function print({ html, paper }) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({
      width: `${paper.width / POINTS_PER_INCH}in`,
      height: `${paper.height / POINTS_PER_INCH}in`,
    });
  } finally {
    await browser.close();
  }
}

module.exports = { printServer };
