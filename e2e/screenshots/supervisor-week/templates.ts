import { matchPrefix, openLibrarySection, selectOption, waitUntilSheetCloses } from './controls';

async function addQuestion({ phone, t }, label, type) {
  await phone.tapControl(t('templates.addQuestion'));
  await phone.fillField(t('templates.question.label'), label);
  await selectOption(
    phone,
    t('templates.question.typeLabel'),
    t(`templates.question.type.${type}`),
  );
}

export async function createTemplate(context) {
  const { phone, t, capture } = context;
  await openLibrarySection(context, 'surveys');
  await phone.waitForText(t('templates.emptyTitle'));
  await capture('templates-empty');
  await phone.tapControl(t('templates.newSurvey'));
  await phone.fillField(t('templates.title'), 'Display check');
  await capture('template-new');

  await addQuestion(context, 'Is the display set up?', 'yesno');
  await addQuestion(context, 'Units sold', 'number');
  await phone.tapControl(matchPrefix(t('templates.question.zeroSales')), 'switch');
  await phone.tapControl(matchPrefix(t('templates.condition.title')), 'switch');
  await phone.getByText(t('templates.condition.answer')).scrollIntoViewIfNeeded();
  await capture('template-condition');

  await addQuestion(context, 'Shelf price', 'price');
  await phone.fillField(t('templates.question.max'), '99.5');
  await phone.tapControl(matchPrefix(t('templates.products.perProduct')), 'switch');
  await phone.tapControl(t('templates.products.selectAll', { count: 3 }));
  await capture('template-product-picker');
  await phone.tapControl(t('templates.products.use', { count: 3 }));
  await waitUntilSheetCloses(phone);
  await phone.tapControl(t('templates.preview.open'));
  await capture('template-preview');
  await phone.tapControl(t('templates.preview.close'));
  await phone.tapControl(t('templates.save'));
}

export async function createSecondVersion({ phone, t, capture }) {
  const matchVersion = (version) => new RegExp(t('templates.summary', { content: '', version }));
  await phone.tapControl(matchVersion(1));
  await capture('template-editor');
  await phone.tapControl(/^Shelf price/);
  await phone.fillField(t('templates.question.min'), '5');
  await capture('template-range');
  await phone.tapControl(t('templates.question.delete', { number: 3 }));
  await capture('template-question-deletion');
  await phone.tapControl(t('templates.question.keep'));
  await phone.tapControl(t('templates.save'));
  await phone.waitForText(matchVersion(2));
  await phone.tapControl(t('templates.actionsFor', { title: 'Display check' }));
  await capture('templates-menu');
  await phone.page.keyboard.press('Escape');
  await waitUntilSheetCloses(phone);
}
