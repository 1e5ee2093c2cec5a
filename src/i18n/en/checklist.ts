import { componentChecks } from './componentChecks';

export const checklist = {
  title: 'Test-drive checklist',
  linkSubtitle: '{{count}} things to check on this model',
  linkSubtitleWithoutCount: 'What to ask and what to try',
  progress: '{{checkedCount}} of {{itemCount}} done',
  groups: { seller: 'Ask the seller', drive: 'On the drive', everyCar: 'On every car' },
  components: componentChecks,
  complaintEvidence_one: '{{component}} · {{count, number}} owner complaint',
  complaintEvidence_other: '{{component}} · {{count, number}} owner complaints',
  doNotDriveQuestion: 'Was the do-not-drive recall repaired?',
  parkOutsideQuestion: 'Was the park-outside recall repaired?',
  recallEvidence: '{{component}} · Ask for the dealer receipt',
  doNotDriveWarning:
    "Don't drive this car until a dealer confirms that its do-not-drive recall is repaired or doesn't apply.",
  battery: {
    health: {
      title: 'Can I see a battery health report?',
      detail: 'Compare the range at full charge with the range when new',
    },
    warranty: {
      title: 'How much battery warranty is left?',
      detail: 'Ask whether it passes to a new owner',
    },
    charging: {
      title: 'Can I watch it charge?',
      detail: 'Ask whether the charging cable comes with it',
    },
  },
  everyCar: {
    vin: { title: 'Match the VIN on dash, door and title', detail: 'All three must be the same' },
    nhtsa: { title: 'Check this VIN at NHTSA', detail: 'Shows recalls that are still unrepaired' },
    nicb: { title: 'Check for theft and salvage records', detail: 'Free at NICB VINCheck' },
    inspection: {
      title: 'Have your own mechanic inspect it',
      detail: 'This app does not replace an inspection',
    },
  },
  openLink: {
    recall: 'Open the recall: {{detail}}',
    complaints: 'Open the complaints: {{detail}}',
    nhtsa: "Open NHTSA's recall check",
    nicb: 'Open NICB VINCheck',
  },
  incomplete: 'This list is incomplete',
  gaps: {
    partialComplaints: "Some of this year's complaints may be missing.",
    recalls: {
      failed: "Recalls didn't load.",
      unmatched: "We couldn't match this model's recalls.",
    },
    complaints: {
      failed: "Complaints didn't load.",
      unmatched: "We couldn't match this model's complaints.",
    },
    fuel: {
      failed: "We couldn't tell if it needs battery questions.",
      unmatched: "We couldn't tell if it needs battery questions.",
    },
  },
  shareTitle: 'Test-drive checklist: {{vehicle}}',
} as const;
