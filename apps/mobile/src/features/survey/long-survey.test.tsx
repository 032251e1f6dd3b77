import { buildQuestion } from '@field-visit/domain/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { getLastFocusedLabel } from '../../../test/native-controls';
import {
  buildPriceQuestion,
  buildProducts,
  renderSurvey,
} from '../../../test/pages/product-survey-page';
import { tapControl, typeInto } from '../../../test/render-app';

const ROW_HEIGHT = 64;

function buildProductSurvey(requiredIndex) {
  const products = buildProducts(500);
  if (requiredIndex === undefined) return [buildPriceQuestion(products)];
  return [
    buildPriceQuestion(products.slice(0, requiredIndex), { id: 'optional', required: false }),
    buildPriceQuestion(products.slice(requiredIndex)),
  ];
}

function buildQuestionSurvey(requiredIndex) {
  return Array.from({ length: 200 }, (_, index) =>
    buildQuestion({
      id: `price${index}`,
      label: `Price: Product ${index + 1}`,
      required: index === requiredIndex,
    }),
  );
}

function scrollToRow(rowIndex) {
  const nativeEvent = {
    contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
    layoutMeasurement: { width: 390, height: 2000 },
    contentSize: { width: 390, height: 500 * ROW_HEIGHT },
  };
  const [mountedInput] = screen.getAllByLabelText(/^Price: /);
  return act(async () => fireEvent.scroll(mountedInput, { nativeEvent }));
}

describe.each([
  ['500 products', buildProductSurvey],
  ['200 questions', buildQuestionSurvey],
])('A survey of %s', (_title, buildQuestions) => {
  afterEach(() => jest.restoreAllMocks());

  it('re-renders one input for a keystroke', async () => {
    await renderSurvey(buildQuestions());
    await typeInto('Price: Product 2', '1');
    await screen.findByText('Draft saved');
    const renderInput = jest.spyOn(TextInput.prototype, 'render');

    await typeInto('Price: Product 3', '1');

    const renderedLabels = renderInput.mock.contexts.map(({ props }) => props['aria-label']);
    expect(renderedLabels).toEqual(['Price: Product 3']);
  });

  it('keeps the answer of a row that scrolling unmounts', async () => {
    await renderSurvey(buildQuestions());
    await typeInto('Price: Product 1', '12,');
    await scrollToRow(150);
    await waitFor(() => expect(screen.queryByLabelText('Price: Product 1')).toBeNull());

    await scrollToRow(0);

    expect(await screen.findByLabelText('Price: Product 1')).toHaveDisplayValue('12,');
  });

  it('scrolls to and focuses a distant invalid row', async () => {
    await renderSurvey(buildQuestions(179));

    await tapControl('Submit');

    await screen.findByLabelText('Price: Product 180');
    expect(getLastFocusedLabel()).toBe('Price: Product 180');
  });
});
