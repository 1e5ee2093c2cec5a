// Jest has no layout. These sizes make FlashList mount about one phone screen of rows.
const measureScreen = () => ({ x: 0, y: 0, width: 390, height: 844 });

module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: measureScreen,
  measureFirstChildLayout: measureScreen,
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 120 }),
};
