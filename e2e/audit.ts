/** Runs in the page. Lists what is wrong with the screen in view. */
export function auditScreen() {
  const CONTROLS =
    'input, textarea, button, a, [role=button], [role=tab], [role=radio], [role=switch]';
  const faults = [];
  const nameOf = (element) =>
    (element.getAttribute('aria-label') ?? element.innerText ?? '').replace(/\p{Co}/gu, '').trim();
  const isInView = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden=true], [data-testid=dev-menu]');
  const shown = [...document.querySelectorAll('#root *')].filter(isInView);

  for (const control of shown.filter((element) => element.matches(CONTROLS))) {
    if (!nameOf(control)) faults.push(`Unnamed: ${control.outerHTML.slice(0, 80)}`);
    if (Math.min(control.offsetWidth, control.offsetHeight) < 44)
      faults.push(`Too small: ${nameOf(control)}`);
  }

  for (const element of shown) {
    const { left, right, width } = element.getBoundingClientRect();
    const isText = element.childElementCount === 0 && element.textContent;
    const parent = element.parentElement.getBoundingClientRect();
    if (width > 0 && (left < -1 || right > innerWidth + 1))
      faults.push(`Off the side: ${nameOf(element)}`);
    else if (isText && (right > parent.right + 1 || left < parent.left - 1))
      faults.push(`Cut short: ${nameOf(element)}`);
  }
  return faults;
}
