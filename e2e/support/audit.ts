import axe from 'axe-core';

/** What axe-core rates serious or critical. It is evaluated, since the page's policy refuses added scripts. */
export async function axeFaults(page, onlyRules?: string[]) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({ runOnly, resultTypes: ['violations'] });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) =>
            `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '')}`,
        ),
      );
  }, onlyRules);
}

/** Controls too small for a thumb, whatever sticks out sideways, and text outside a `Text`, which a phone refuses. */
export const layoutFaults = (page) =>
  page.evaluate(() => {
    const TARGET = 44;
    const roles = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch'].map((role) => `[role=${role}]`);
    const controls = ['a', 'button', 'input', 'textarea', ...roles].join();
    const scrollsSideways = (element) =>
      element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const faults = [];
    for (const element of document.querySelectorAll(`${controls}, [dir]`)) {
      if (!element.checkVisibility({ visibilityProperty: true })) continue;
      const { width, height, left, right } = element.getBoundingClientRect();
      const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
      if (element.matches(controls) && Math.round(Math.min(width, height)) < TARGET)
        faults.push(`too small: "${name}" is ${width} × ${height}`);
      if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element))
        faults.push(`sticks out: "${name}" spans ${left} to ${right}`);
    }
    for (const view of document.querySelectorAll('div')) {
      const hasText = [...view.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);
      if (hasText && getComputedStyle(view).display === 'flex')
        faults.push(`bare text: "${view.textContent}"`);
    }
    return faults;
  });
