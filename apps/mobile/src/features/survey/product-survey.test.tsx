import { buildAttendance, buildVisit } from '@field-visit/domain/test';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { getLastFocusedLabel, pressBackKey } from '../../../test/native-controls';
import {
  buildPriceQuestion,
  buildProducts,
  renderSurvey,
} from '../../../test/pages/product-survey-page';
import {
  restartApp,
  setConditions,
  tapControl,
  typeInto,
  waitUntilSynced,
} from '../../../test/render-app';
import { getReview } from '../../../test/server';

const products = buildProducts(3);
const [first, second, third] = products;
const questions = [buildPriceQuestion(products)];
const previous = { answers: { price: { [first.id]: 20, [second.id]: 30, [third.id]: 40 } } };

const getInput = (number) => screen.getByLabelText(`Price: Product ${number}`);
const focusInput = (number) => act(async () => fireEvent(getInput(number), 'focus'));

async function scanBarcode(text) {
  const input = await screen.findByLabelText('Simulated barcode');
  await act(async () => fireEvent(input, 'submitEditing', { nativeEvent: { text } }));
}

async function getSubmittedPrices({ promoter, visit }) {
  await waitUntilSynced();
  return (await getReview(promoter, visit)).responses[0].answers.price;
}

describe('A per-product question', () => {
  it('submits a price, a zero and "not on shelf" as three answers', async () => {
    const context = await renderSurvey(questions);

    await typeInto('Price: Product 1', '12,50');
    await typeInto('Price: Product 2', '0');
    await focusInput(3);
    await tapControl('Not on shelf');
    await tapControl('Submit');

    expect(await getSubmittedPrices(context)).toEqual({
      [first.id]: 12.5,
      [second.id]: 0,
      [third.id]: 'not_on_shelf',
    });
  });

  it('answers yes/no per product', async () => {
    const context = await renderSurvey([buildPriceQuestion([first], { type: 'yesno' })]);

    await act(async () => fireEvent.press(within(getInput(1)).getByRole('radio', { name: 'No' })));
    await tapControl('Submit');

    expect(await getSubmittedPrices(context)).toEqual({ [first.id]: false });
  });

  it('moves down on Next', async () => {
    await renderSurvey(questions);
    await focusInput(1);

    await tapControl('Next');

    expect(getLastFocusedLabel()).toBe('Price: Product 2');
  });

  it('keeps the keyboard open on Next', async () => {
    await renderSurvey(questions);
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await focusInput(1);

    await tapControl('Next');

    expect(dismissKeyboard).not.toHaveBeenCalled();
  });

  it.each(['PROD 2', '000002'])('shows only the product that matches "%s"', async (text) => {
    await renderSurvey(questions);

    await typeInto('Search 3 products', text);

    expect(screen.getAllByLabelText(/^Price: /)).toEqual([getInput(2)]);
  });

  it('focuses an invalid row that the search had hidden', async () => {
    await renderSurvey(questions);
    await typeInto('Search 3 products', 'coffee');

    await tapControl('Submit');

    expect(getLastFocusedLabel()).toBe('Price: Product 1');
  });
});

describe('The barcode scanner', () => {
  it('focuses the product whose UPC-A code was read as EAN-13', async () => {
    await renderSurvey(questions);
    await tapControl('Scan');

    await scanBarcode(`0${third.barcode}`);

    expect(getLastFocusedLabel()).toBe('Price: Product 3');
  });

  it('says that a code is unknown', async () => {
    await renderSurvey(questions);
    await tapControl('Scan');

    await scanBarcode('96385074');

    expect(screen.getByText('96385074 isn’t in this survey')).toBeOnTheScreen();
  });

  it("closes on Android's Back key, and the survey stays open", async () => {
    await renderSurvey(questions);
    await tapControl('Scan');

    await pressBackKey();

    expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
  });

  it('explains a denied camera permission', async () => {
    await renderSurvey(questions, { conditions: { isCameraAllowed: false } });

    await tapControl('Scan');

    expect(await screen.findByText('Allow the camera to scan barcodes')).toBeOnTheScreen();
  });
});

describe("The previous visit's value", () => {
  it('is a hint after an offline restart', async () => {
    const { device, path } = await renderSurvey(questions, { previous });
    await setConditions(device, { isAirplaneMode: true });

    restartApp(device, path);

    expect(await screen.findByText('Last visit $20.00')).toBeOnTheScreen();
  });

  it('is not prefilled', async () => {
    await renderSurvey(questions, { previous });

    await screen.findByText('Last visit $20.00');

    expect(getInput(1)).toHaveDisplayValue('');
  });

  it('is accepted for one row by one tap', async () => {
    await renderSurvey(questions, { previous });

    await tapControl(/^Product 2\..*Use the same answer$/);

    expect([1, 2, 3].map((number) => getInput(number).props.value)).toEqual(['', '30.00', '']);
  });

  it("comes from this phone's unsent earlier visit", async () => {
    const context = await renderSurvey([buildPriceQuestion([first])]);
    const { device, runtime, supervisor, promoter, visit, template } = context;
    const { storeId, templateIds } = visit;
    const nextVisit = buildVisit({ promoterId: promoter.id, storeId, templateIds });
    await supervisor.saveRecords('visits', [nextVisit]);
    await promoter.saveRecords('attendances', [buildAttendance({ visitId: nextVisit.id })]);
    await act(async () => (await runtime.getUserRuntime(promoter.id)).refreshSnapshots());
    await setConditions(device, { isAirplaneMode: true });
    await typeInto('Price: Product 1', '21');
    await tapControl('Submit');
    await screen.findByText('Submitted');

    restartApp(device, `/visits/${nextVisit.id}/surveys/${template.id}`);

    expect(await screen.findByText('Last visit $21.00')).toBeOnTheScreen();
  });

  it('prompts a second look at a distant price once the row is left', async () => {
    await renderSurvey(questions, { previous });
    await focusInput(1);
    await typeInto('Price: Product 1', '2');
    expect(screen.queryByText(/Take a second look/)).toBeNull();

    await tapControl('Next');

    expect(screen.getByText(/Take a second look/)).toBeOnTheScreen();
  });

  it('lets a distant price be submitted after a confirmation', async () => {
    const optionalQuestion = buildPriceQuestion(products, { required: false });
    const context = await renderSurvey([optionalQuestion], { previous });
    await typeInto('Price: Product 1', '200');
    await tapControl('Submit');
    await screen.findByText('$200.00 now, $20.00 last visit');

    await tapControl('Submit anyway');

    expect(await getSubmittedPrices(context)).toEqual({ [first.id]: 200 });
  });
});
