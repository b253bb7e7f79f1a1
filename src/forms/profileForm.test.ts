import { DEFAULT_DATE } from '../../test/builders/supplementBuilders';
import { createProfileFormSchema } from './profileForm';

function listErrorPaths(values) {
  const defaults = {
    birthDate: '1996-12-31',
    sex: 'female',
    lifeStage: 'pregnant',
    lifeStageStartDate: DEFAULT_DATE,
  };
  const { error } = createProfileFormSchema(DEFAULT_DATE).safeParse({
    ...defaults,
    ...values,
  });
  return error?.issues.map(({ path }) => path.join()) ?? [];
}

it.each([
  [{}, []],
  [{ birthDate: '2026-12-07' }, ['lifeStage']],
  [{ birthDate: '1940-01-01', lifeStage: 'lactating' }, ['lifeStage']],
  [{ birthDate: '2026-12-07', sex: 'male' }, []],
  [{ lifeStageStartDate: '2027-01-12' }, ['lifeStageStartDate']],
  [{ lifeStageStartDate: '1996-12-31' }, ['lifeStageStartDate']],
  [{ lifeStageStartDate: null }, []],
])('gives a pregnant profile with %j errors at %j', (values, expected) => {
  expect(listErrorPaths(values)).toEqual(expected);
});
