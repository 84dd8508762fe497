import type { Scenario } from '../scenario';

export const SCENARIOS: Scenario[] = [
  { name: 'settings', hasWideLayout: true, reach: (app) => app.tap('Settings') },
  {
    name: 'settings-invalid',
    async reach(app) {
      await app.tap('Settings');
      await app.getField('Closure tolerance (%)').fill('400');
      await app.getText(/^Karstline \d/).scrollIntoViewIfNeeded();
    },
  },
];
