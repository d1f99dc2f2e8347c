const MIN_TARGET_HEIGHT = 48;

// Runs inside the page, so it can use nothing from this module.
const findProblems = minHeight => {
  const CONTROLS =
    'button, a[href], input, textarea, select, [tabindex="0"], [role=button], [role=tab], [role=link], [role=radio], [role=checkbox], [role=switch]';
  const SLACK = 1;
  const problems = new Set();
  const screen = document.body.getBoundingClientRect();
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;

  const isShown = element =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    element.getBoundingClientRect().width > SLACK &&
    !element.closest('[aria-hidden=true], [inert]');
  // Icon fonts draw from the private use areas, which are no words.
  const wordsOf = element => element.textContent.replace(/\p{Co}/gu, '').trim();
  const nameOf = element =>
    element.getAttribute('aria-label') ||
    document.getElementById(element.getAttribute('aria-labelledby'))?.textContent ||
    element.labels?.[0]?.textContent ||
    wordsOf(element);
  const report = (problem, element) =>
    problems.add(`${problem}: ${(nameOf(element) || element.outerHTML).slice(0, 80)}`);

  const isCutByAncestor = element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const text = range.getBoundingClientRect();
    let scrollsDown = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      if (/auto|scroll/.test(overflowX) && overflowY === 'hidden') return false;
      scrollsDown ||= /auto|scroll/.test(overflowY);
      const box = parent === document.body ? screen : parent.getBoundingClientRect();
      if (overflowX === 'visible' && parent !== document.body) continue;
      if (text.left < box.left - SLACK || text.right > box.right + SLACK) return true;
      if (!scrollsDown && element.getBoundingClientRect().bottom > box.bottom + SLACK) return true;
    }
    return false;
  };

  const checkText = element => {
    const style = getComputedStyle(element);
    const isTooWide = element.scrollWidth > element.clientWidth + SLACK;
    const isTooTall =
      style.overflowY !== 'visible' &&
      element.scrollHeight > element.clientHeight + parseFloat(style.fontSize) / 2;
    const isShortened = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
    if (isTooWide || isTooTall) report(isShortened ? 'shortened' : 'clipped', element);
    else if (isCutByAncestor(element)) report('clipped', element);
  };

  for (const element of scope.querySelectorAll('*')) {
    const hasText = [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE);
    if (hasText && wordsOf(element) && !element.matches('textarea') && isShown(element))
      checkText(element);
  }
  for (const control of [...scope.querySelectorAll(CONTROLS)].filter(isShown)) {
    const box = control.getBoundingClientRect();
    if (control.querySelector(CONTROLS) && !control.hasAttribute('role')) continue;
    if (box.height < minHeight - SLACK) report(`only ${Math.round(box.height)} high`, control);
    if (!nameOf(control)) report('no accessible name', control);
    if (
      control.matches('input') &&
      control.inputMode.match(/numeric|decimal/) &&
      control.scrollWidth > control.clientWidth + SLACK
    ) {
      report('clipped number', control);
    }
  }
  return [...problems];
};

/**
 * Lists what is wrong with the screen in view: text that is clipped or runs off sideways, targets
 * under 48 high, controls with no accessible name. Text that ends in an ellipsis is listed as
 * "shortened", unless it matches `mayShorten`.
 */
export const auditLayout = async (page, { mayShorten } = {}) => {
  await page.evaluate('document.fonts.ready');
  const problems = await page.evaluate(findProblems, MIN_TARGET_HEIGHT);
  return problems.filter(
    problem => !(problem.startsWith('shortened') && mayShorten?.test(problem))
  );
};
