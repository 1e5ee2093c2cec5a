import { buildRecall } from '../../../../test/factories/report';
import { buildChecklistItems } from '../checklistItems';

const EVERY_CAR_IDS = ['everyCar:vin', 'everyCar:nhtsa', 'everyCar:nicb', 'everyCar:inspection'];

function buildItemIds({ recalls = [], components = [], powertrain = 'gasoline' }) {
  const componentCounts = components.map((component) => ({ component, count: 10 }));
  return buildChecklistItems({ recalls, componentCounts, powertrain }).map((item) => item.id);
}

it('has the items for every car without any evidence', () => {
  expect(buildItemIds({})).toEqual(EVERY_CAR_IDS);
});

it('leads with the urgent recall, then the most reported component', () => {
  const recalls = [buildRecall({ campaignId: '15V000001', isDoNotDrive: true })];

  const itemIds = buildItemIds({ recalls, components: ['power_train', 'engine'] });

  expect(itemIds.slice(0, 2)).toEqual(['recall:15V000001', 'question:power_train']);
});

it('leaves ordinary recalls to the NHTSA check', () => {
  expect(buildItemIds({ recalls: [buildRecall()] })).toEqual(EVERY_CAR_IDS);
});

it('takes the three most reported components that can be checked', () => {
  const itemIds = buildItemIds({ components: ['other', 'engine', 'steering', 'seats', 'wheels'] });

  expect(itemIds.filter((id) => id.startsWith('check:'))).toEqual([
    'check:engine',
    'check:steering',
    'check:seats',
  ]);
});

it("replaces an electric car's engine and fuel checks with one for its drive", () => {
  const itemIds = buildItemIds({ components: ['fuel_system', 'engine'], powertrain: 'electric' });

  expect(itemIds.filter((id) => id.startsWith('check:'))).toEqual(['check:hybrid_propulsion']);
});

it.each(['electric', 'plug_in_hybrid'])(
  'adds battery questions for powertrain %s',
  (powertrain) => {
    expect(buildItemIds({ powertrain })).toContain('battery:health');
  },
);
