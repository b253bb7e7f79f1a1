import { range } from 'es-toolkit/math';
import { FakeProductDatabase } from '../../dev/fakes/FakeProductDatabase';
import { getCatalogItem } from '../../src/domain/catalog/catalog';
import { listLabelSamples } from './labelSamples';
import { measureItem } from './measureItem';

/** The adult limit of zinc is 40 mg. */
const ZINC = getCatalogItem('zinc-picolinate');

function createSamples(labelCount, amount, fields = {}) {
  return range(labelCount).map(index => ({
    brand: `Brand ${index}`,
    servingSize: '1',
    amounts: [amount],
    ...fields,
  }));
}

function measureDefaultAmount(...sampleGroups) {
  return measureItem(ZINC, sampleGroups.flat()).nutrients[0].amount;
}

describe('measureItem', () => {
  it('defaults to the most common amount within the adult limit', () => {
    expect(
      measureDefaultAmount(
        createSamples(12, '50'),
        createSamples(5, '22'),
        createSamples(3, '15'),
      ),
    ).toBe('22');
  });

  it('defaults to the most common amount when none is within the limit', () => {
    expect(
      measureDefaultAmount(createSamples(8, '45'), createSamples(12, '50')),
    ).toBe('50');
  });

  it('counts brands before labels', () => {
    expect(
      measureDefaultAmount(
        createSamples(30, '15', { brand: 'Large' }),
        createSamples(1, '15'),
        createSamples(3, '22'),
      ),
    ).toBe('22');
  });

  it('lists the common amounts in ascending order', () => {
    const samples = [
      createSamples(12, '50'),
      createSamples(8, '7.5'),
      createSamples(1, '13'),
    ].flat();

    expect(measureItem(ZINC, samples).commonAmounts).toEqual([['7.5'], ['50']]);
  });

  it('uses only the labels with the most common serving size', () => {
    const samples = [
      createSamples(20, '24', { servingSize: '2' }),
      createSamples(15, '12'),
    ].flat();

    expect(measureItem(ZINC, samples)).toMatchObject({
      servingSize: '2',
      commonAmounts: [['24']],
      measuredLabelCount: 20,
    });
  });

  it('returns the item itself for fewer than 20 labels', () => {
    expect(measureItem(ZINC, createSamples(19, '22'))).toBe(ZINC);
  });
});

describe('listLabelSamples', () => {
  it('converts pills to the unit of the item, and omits gummies and combinations', async () => {
    const samples = await listLabelSamples(
      new FakeProductDatabase(),
      getCatalogItem('vitamin-d3'),
    );

    expect(samples.map(({ amounts }) => amounts).sort()).toEqual([
      ['2000'],
      ['5000'],
    ]);
  });
});
