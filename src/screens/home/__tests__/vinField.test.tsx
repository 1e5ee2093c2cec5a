import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { registerReport, VIN } from '../../../../test/factories/report';
import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import * as heroModule from '../LookupHero';
import * as recentLookupsModule from '../RecentLookups';
import * as fieldModule from '../VinField';
import * as drawingModule from '../VinLocationsDrawing';

const OTHER_VIN = '2HKRW1H56JH512846';

const getField = () => screen.getByLabelText('Enter a VIN');

async function renderHome(clipboardText = '') {
  const services = createFakeServices();
  registerReport(services.api);
  services.clipboard.readText.mockResolvedValue(clipboardText);
  await renderApp(services);
  return services;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('typing', () => {
  it('acceptance check 1: a VIN containing O shows an error and makes no request', async () => {
    const { api } = await renderHome();

    await userEvent.type(getField(), '5N1AT2MVOHC800123');
    await pressButton('Check this car');

    expect(screen.getByText(/A VIN never contains the letter O/)).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  it('corrects O, I and Q in one tap', async () => {
    await renderHome();
    fireEvent.changeText(getField(), '5NIAT2MVOHC8Q0123');

    await pressButton(`Use ${VIN}`);

    expect(getField()).toHaveDisplayValue(VIN);
    expect(screen.queryByText(/never contains/)).not.toBeOnTheScreen();
  });

  it('upper-cases, drops spaces and dashes, and counts without an error', async () => {
    await renderHome();

    await userEvent.type(getField(), '5n1 at-2');

    expect(getField()).toHaveDisplayValue('5N1AT2');
    expect(screen.getByText('6/17')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it.each([
    ['', "Type or paste the car's 17-character VIN."],
    ['5N1AT2MV0HC', 'A VIN has 17 characters. This one has 11.'],
    [`${VIN}4`, 'A VIN has 17 characters. This one has 18.'],
    ['5N1AT2MV0HC80012#', 'A VIN has only letters and numbers. Remove the “#”.'],
  ])('refuses "%s" and names the cause', async (text, message) => {
    const { api } = await renderHome();
    fireEvent.changeText(getField(), text);

    await pressButton('Check this car');

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  it("opens the report from the keyboard's Go key", async () => {
    await renderHome();

    await userEvent.type(getField(), VIN, { submitEditing: true });

    expect(await screen.findByRole('heading', { name: '2017 Nissan Rogue' })).toBeOnTheScreen();
  });

  it('warns about a wrong check digit and still continues', async () => {
    const { api } = await renderHome();
    fireEvent.changeText(getField(), '5N1AT2MV8HC800123');
    expect(screen.getByText("Check digit doesn't match—verify VIN")).toBeOnTheScreen();

    await pressButton('Check this car');

    await screen.findByRole('button', { name: 'Retry' });
    expect(api.getRequests('/vin/5N1AT2MV8HC800123')).toHaveLength(1);
  });

  it('clears the field without an error', async () => {
    await renderHome();
    fireEvent.changeText(getField(), '5N1O');

    await pressButton('Clear the VIN');

    expect(getField()).toHaveDisplayValue('');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('re-renders the field alone, once for each character', async () => {
    const spies = [
      jest.spyOn(fieldModule, 'VinField'),
      jest.spyOn(heroModule, 'LookupHero'),
      jest.spyOn(recentLookupsModule, 'RecentLookups'),
      jest.spyOn(drawingModule, 'VinLocationsDrawing'),
    ];
    await renderHome();
    spies.forEach((spy) => spy.mockClear());

    await userEvent.type(getField(), VIN);

    expect(spies.map((spy) => spy.mock.calls.length)).toEqual([17, 0, 0, 0]);
  });
});

describe('pasting', () => {
  it('takes the VIN from a copied link', async () => {
    await renderHome(`https://example.com/used/nissan-rogue-${VIN.toLowerCase()}?ref=mail`);

    await pressButton('Paste');

    expect(getField()).toHaveDisplayValue(VIN);
  });

  it('takes the VIN from an ad pasted into the field', async () => {
    await renderHome();

    await userEvent.paste(getField(), `2017 Nissan Rogue SV, one owner. VIN: ${VIN}. $13,450`);

    expect(getField()).toHaveDisplayValue(VIN);
  });

  it('asks which of several VINs is meant', async () => {
    await renderHome(`Rogue ${VIN}, CR-V ${OTHER_VIN}`);

    await pressButton('Paste');
    await pressButton(OTHER_VIN);

    expect(getField()).toHaveDisplayValue(OTHER_VIN);
    expect(screen.queryByText('Which VIN?')).not.toBeOnTheScreen();
  });

  it('shows the error and the correction for a pasted O', async () => {
    await renderHome('Clean title. VIN 5N1AT2MVOHC800123');

    await pressButton('Paste');

    expect(screen.getByText(/never contains the letter O/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `Use ${VIN}` })).toBeOnTheScreen();
  });

  it.each([
    ['no VIN', 'Clean title, one owner, call for details', /no VIN in what you pasted/],
    ['nothing', '', /Nothing to paste/],
    ['too much text', 'word '.repeat(20_001), /too much text/],
  ])('keeps the typed text when the clipboard holds %s', async (_, clipboardText, message) => {
    await renderHome(clipboardText);
    fireEvent.changeText(getField(), '5N1');

    await pressButton('Paste');

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect(getField()).toHaveDisplayValue('5N1');
  });

  it('says so when the clipboard cannot be read', async () => {
    const { clipboard } = await renderHome();
    clipboard.readText.mockRejectedValue(new Error('permission denied'));

    await pressButton('Paste');

    expect(screen.getByText(/Paste into the field instead/)).toBeOnTheScreen();
  });
});
