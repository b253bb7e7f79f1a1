import { parseLabelText } from '../labelParser';

describe('labels from outside the US', () => {
  it.each([
    [
      'UK',
      'Nutrition Information\nPer tablet % NRV\nIron 5 mg 36\nFolic Acid 200 µg 100\nVitamin D3 800 i.u.',
    ],
    [
      'Canadian',
      'Each tablet contains: Minerals: Iron (from fumarate)5 mg Vitamins: Folate200 mcg D (cholecalciferol)800 IU',
    ],
    [
      'Australian',
      'Each tablet contains:\nFerrous fumarate 15.2 mg\nequiv. iron 5 mg\nFolic acid 200 micrograms\nColecalciferol 800 IU',
    ],
    [
      'German',
      'Inhaltsstoffe pro Tablette\nEisen 5 mg 36 %\nFolsäure 200 µg\nVitamin D3 800 I.E.',
    ],
    [
      'French',
      'Pour 1 comprimé : Fer (sous forme de fumarate) : 5 mg (36 % des AR) Acide folique : 200 µg Vitamine D3 : 800 UI',
    ],
    [
      'Spanish',
      'INFORMACION NUTRICIONAL por comprimido %VRN\nHierro (como fumarato) 5 mg 36%\nÁcido fólico 200 μg\nVitamina D 800 U.I.',
    ],
  ])('reads %s wording', (_description, text) => {
    expect(parseLabelText(text)).toMatchObject({
      servingSize: '1',
      servingUnitLabel: 'tablet',
      nutrients: [
        { nutrientId: 'iron', amount: '5', unit: 'mg' },
        { nutrientId: 'folate', amount: '200', unit: 'mcg' },
        { nutrientId: 'vitamin-d', amount: '800', unit: 'IU' },
      ],
      questions: [],
      unparsedLines: [],
    });
  });
});
