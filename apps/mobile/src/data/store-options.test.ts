import { buildStore, buildTemplate, buildVisit } from '@field-visit/domain/test';
import { listStoreOptions } from './store-options';

const TODAY = '2027-01-13';
const store = buildStore({ deletedAt: null });

function buildDetail(planDate, { template = buildTemplate(), ...fields } = {}) {
  const visit = buildVisit({ planDate, templateIds: [template.id], ...fields });
  return { visit, store, templates: [template] };
}

describe('listStoreOptions', () => {
  it('uses the templates of the latest assignment up to today', () => {
    const visits = ['2027-01-08', '2027-01-11', '2027-01-15'].map((date) => buildDetail(date));

    expect(listStoreOptions(visits, TODAY)[0].templates).toEqual(visits[1].templates);
  });

  it('uses the next assignment when the earlier one was cancelled', () => {
    const visits = [buildDetail('2027-01-11', { status: 'cancelled' }), buildDetail('2027-01-15')];

    expect(listStoreOptions(visits, TODAY)[0].templates).toEqual(visits[1].templates);
  });

  it('leaves out an archived template', () => {
    const visits = [buildDetail('2027-01-11', { template: buildTemplate({ archived: true }) })];

    expect(listStoreOptions(visits, TODAY)).toMatchObject([
      { templates: [], requiredTemplateIds: [] },
    ]);
  });

  it('leaves out a store that has a visit today', () => {
    expect(listStoreOptions([buildDetail('2027-01-11'), buildDetail(TODAY)], TODAY)).toEqual([]);
  });

  it('leaves out a deleted store', () => {
    const deletedStore = { ...store, deletedAt: '2027-01-12T10:00:00Z' };

    const options = listStoreOptions(
      [{ ...buildDetail('2027-01-11'), store: deletedStore }],
      TODAY,
    );

    expect(options).toEqual([]);
  });
});
