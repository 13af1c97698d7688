import { button } from './app';

/** The HTML of the frame whose print dialog the app opens. */
export async function htmlSentToPrint(page, label) {
  await page.evaluate(() => {
    window.printed = new Promise((resolve) => {
      const catchPrint = ({ target }) => {
        if (target.contentWindow) target.contentWindow.print = () => resolve(target.srcdoc);
      };
      document.addEventListener('load', catchPrint, true);
    });
  });
  await button(page, label).click();
  return page.evaluate(() => window.printed);
}
