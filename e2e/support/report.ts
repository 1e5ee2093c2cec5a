/** VINs that the dev server's stand-in sources decode, named for the state that each shows. */
export const SAMPLE_VINS = {
  rogue: '5N1AT2MV0HC800123',
  thirtyMpg: '2HKRW1H56JH512846',
  noRecalls: 'JM1GL1VM9M1604718',
  doNotDrive: '1FADP3K24EL273905',
  severalVersions: '1FTFW1E5XJF142757',
  electric: '5YJ3E1EB0MF931572',
  plugIn: '2C4RC1S7XMR548209',
  heavyDuty: '1FT7W2BT5KE461083',
  pre2011: '1HGCM56706A084215',
  incomplete: '4T1BF1FK8EU790634',
  largest: 'WDC0J6EB8KF586127',
  unmatched: 'SBM14FCA4LW004318',
  unsupported: '4T1K99AKXKU104277',
};

export function openReport(page, vin, focus = {}) {
  return page.goto(`/report?${new URLSearchParams({ vin, ...focus })}`);
}

export function openSection(page, name) {
  return page.getByRole('tab', { name }).click();
}
