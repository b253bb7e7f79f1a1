import { getBarGeometry } from './nutrientBar.helper';

function getGeometry({
  target = null,
  limit = null,
  intake = 0,
  limitIntake = intake,
}) {
  return getBarGeometry({
    target: target && { kind: 'RDA', amount: String(target) },
    limit: limit && { kind: 'UL', amount: String(limit) },
    intakeTowardTarget: String(intake),
    intakeTowardUpperLimit: String(limitIntake),
    status: limit && limitIntake > limit ? 'over' : 'met',
  });
}

describe('the marks', () => {
  it.each([
    { target: 8, limit: 40, expectedMarks: [0.4, 0.85] },
    { target: 8, limit: null, expectedMarks: [0.4] },
    { target: null, limit: 20, expectedMarks: [0.85] },
    { target: 420, limit: 350, expectedMarks: [0.85] },
    { target: 350, limit: 350, expectedMarks: [0.85] },
  ])(
    'are $expectedMarks for target $target and limit $limit',
    ({ expectedMarks, ...values }) => {
      expect(getGeometry(values).marks).toEqual(expectedMarks);
    },
  );
});

describe('the fill', () => {
  it.each([
    { intake: 4, expectedFraction: 0.2 },
    { intake: 8, expectedFraction: 0.4 },
    { intake: 24, expectedFraction: 0.625 },
    { intake: 40, expectedFraction: 0.85 },
    { intake: 4000, expectedFraction: 1 },
  ])(
    'is $expectedFraction for $intake against target 8 and limit 40',
    ({ intake, expectedFraction }) => {
      expect(
        getGeometry({ target: 8, limit: 40, intake }).fraction,
      ).toBeCloseTo(expectedFraction);
    },
  );

  it('visibly passes the limit mark at the smallest excess', () => {
    expect(
      getGeometry({ target: 8, limit: 40, intake: 40.01 }).fraction,
    ).toBeGreaterThan(0.87);
  });

  it('stops at the target mark when nothing counts toward the limit', () => {
    expect(
      getGeometry({ target: 700, limit: 3000, intake: 8592, limitIntake: 0 })
        .fraction,
    ).toBe(0.4);
  });

  it('never reaches the limit position without a limit', () => {
    expect(getGeometry({ target: 2.4, intake: 5000 }).fraction).toBeLessThan(
      0.85,
    );
  });
});
