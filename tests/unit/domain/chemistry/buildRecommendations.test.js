import { createChemical } from '../../../../dev/scenarios/factories';
import { buildSteps, summarizeStep } from '../../../utils/chemistry';

const SALT_POOL = { pool: { sanitizer: 'salt' } };

describe('reference plans for 10,000 gal', () => {
  test.each([
    [{}, []],
    [{ fc: 1, tc: 1 }, ['25.6 fl oz liquid_chlorine']],
    [{ fc: 1, tc: 2 }, ['115.2 fl oz liquid_chlorine']],
    [{ ph: 8 }, ['24 fl oz ph_down']],
    [{ ph: 8.4 }, ['24 fl oz ph_down']],
    [{ ph: 8.4, ta: 40 }, ['7 lb alk_up', '21.6 fl oz ph_down']],
    [{ ph: 6.8, ta: 120 }, ['1.5 lb ph_up']],
    [{ ph: 6.8, ta: 40 }, ['5.6 lb alk_up', '1.5 lb ph_up']],
    [{ ch: 100 }, ['18 lb calcium']],
    [{ cya: 0, ph: 7.6, ta: 80 }, ['1.7 lb stabilizer']],
  ])('%j gives %j', (readings, expectedSteps) => {
    expect(buildSteps(readings).map(summarizeStep)).toEqual(expectedSteps);
  });

  test('salt 2,000 in a salt pool gives 87.2 lb', () => {
    expect(buildSteps({ cya: 70, salt: 2000 }, SALT_POOL).map(summarizeStep)).toEqual([
      '87.2 lb salt',
    ]);
  });

  test.each([
    [{ ph: 8.4, ta: 40 }, 82],
    [{ ph: 6.8, ta: 40 }, 97],
  ])('%j ends near pH 7.4 and TA %d', (readings, expectedTa) => {
    const { waterAfter } = buildSteps(readings).at(-1);

    expect(waterAfter).toMatchObject({
      ph: expect.closeTo(7.4, 1),
      ta: expect.closeTo(expectedTa, 0),
    });
  });

  test.each([{ ph: 8 }, { ta: 40 }, { ph: 6.8, ta: 120 }, { cya: 0, ta: 80 }])(
    '%j is capped',
    (readings) => {
      expect(buildSteps(readings)[0].isCapped).toBe(true);
    },
  );

  test('a partial stabilizer dose carries its total of 3.3 lb', () => {
    const [step] = buildSteps({ cya: 0, ta: 80 });

    expect(summarizeStep({ ...step, amount: step.totalAmount })).toBe('3.3 lb stabilizer');
  });
});

describe('pH', () => {
  test('acid stops at 32 fl oz when alkalinity is high', () => {
    expect(buildSteps({ ph: 8.4, ta: 240 }).map(summarizeStep)).toEqual([
      'lower_alkalinity',
      '32 fl oz ph_down',
    ]);
  });

  test('acid stops 0.1 above the range minimum in weakly buffered water', () => {
    const [step] = buildSteps(
      { ph: 7.9, cya: 30 },
      { pool: { customRanges: { ph: { min: 7.5, max: 7.8 } } } },
    );

    expect(step.waterAfter.ph).toBeCloseTo(7.6, 3);
  });

  test('acid follows baking soda that lifts an in-range pH above the range', () => {
    const steps = buildSteps({ ph: 7.8, ta: 20, cya: undefined });

    expect(steps[1]).toMatchObject({
      status: 'ok',
      chemicalKind: 'ph_down',
      offsetsBakingSoda: true,
    });
  });

  test('a low pH that the baking soda lifts to 7.4 gets no soda ash', () => {
    expect(summarizeStep(buildSteps({ ph: 7.1, ta: 20, cya: undefined })[1])).toBe(
      'covered_by_baking_soda',
    );
  });

  test('a skipped pH pad gets no step, whatever the baking soda does', () => {
    expect(buildSteps({ ph: undefined, ta: 10, cya: undefined }).map(({ param }) => param)).toEqual(
      ['ta'],
    );
  });

  test('a skipped alkalinity pad is assumed to be 50', () => {
    expect(buildSteps({ ph: 8.4, ta: undefined }).map(summarizeStep)).toEqual(['12 fl oz ph_down']);
  });

  test('with TA 0, pH and stabilizer wait for a retest while chlorine does not', () => {
    expect(buildSteps({ ta: 0, ph: 6.2, fc: 0, tc: 0, cya: 0 }).map(summarizeStep)).toEqual([
      '7 lb alk_up',
      'not_projectable',
      '38.4 fl oz liquid_chlorine',
      'not_projectable',
    ]);
  });

  test('skipping the baking soda shrinks the acid dose', () => {
    expect(summarizeStep(buildSteps({ ph: 8.4, ta: 40 }, { skippedSlots: ['ta'] })[1])).toBe(
      '9.6 fl oz ph_down',
    );
  });
});

describe('chlorine', () => {
  test('aims at the range maximum when CYA exceeds 50', () => {
    expect(buildSteps({ fc: 1, tc: 1, cya: 100 })[0].target).toBe(4);
  });

  test.each([
    [40, 20],
    [20, 10],
  ])('with CYA %d a shock stops at %d ppm', (cya, expectedTarget) => {
    expect(buildSteps({ fc: 1, tc: 5, cya })[0]).toMatchObject({
      action: 'shock',
      target: expectedTarget,
    });
  });

  test('a shock has no amount when FC is already at its target', () => {
    expect(buildSteps({ fc: 10, tc: 10.8 }).map(summarizeStep)).toEqual(['at_shock_level']);
  });

  test('combined chlorine of exactly 0.5 is not shocked', () => {
    expect(buildSteps({ fc: 0.6, tc: 1.1 })[0].action).toBe('raise_chlorine');
  });

  test('TC below FC is not shocked', () => {
    expect(buildSteps({ fc: 3, tc: 0 })).toEqual([]);
  });

  test('a stabilized pool in range but under 2 ppm gets an optional top-up', () => {
    expect(buildSteps({ fc: 1, tc: 1, cya: 70 }, SALT_POOL)).toMatchObject([
      { status: 'ok', isOptional: true, target: 3 },
    ]);
  });
});

describe('calcium, stabilizer and salt', () => {
  test('calcium is optional for vinyl', () => {
    expect(buildSteps({ ch: 100 }, { pool: { surface: 'vinyl' } })[0].isOptional).toBe(true);
  });

  test('stabilizer has no amount when pH is at its minimum', () => {
    expect(buildSteps({ cya: 0, ph: 7.2 }).map(summarizeStep)).toEqual(['ph_too_low']);
  });

  test('CYA 100 calls for replacing half the water', () => {
    expect(buildSteps({ cya: 100 })).toMatchObject([{ amount: null, replacementFraction: 0.5 }]);
  });

  test('a chlorine pool ignores a salt reading', () => {
    expect(buildSteps({ salt: 0 })).toEqual([]);
  });
});

describe('product choice', () => {
  const calHypo = createChemical({ kind: 'cal_hypo', name: 'Cal-hypo', unit: 'kg' });
  const trichlor = createChemical({ kind: 'trichlor', name: 'Tablets', unit: 'kg' });

  test.each([
    ['a product in stock is preferred', {}, [calHypo], 'cal_hypo'],
    [
      'a product that ran out is not preferred',
      {},
      [{ ...calHypo, quantity: 0 }],
      'liquid_chlorine',
    ],
    [
      'enough stock is preferred to too little',
      {},
      [createChemical({ quantity: 0.01 }), calHypo],
      'cal_hypo',
    ],
    ['trichlor is avoided at the CYA maximum', { cya: 50 }, [trichlor], 'liquid_chlorine'],
    ['cal-hypo is avoided at the CH maximum', { ch: 400 }, [calHypo], 'liquid_chlorine'],
    ['a shock never uses trichlor', { tc: 2 }, [trichlor], 'liquid_chlorine'],
  ])('%s', (title, readings, chemicals, expectedKind) => {
    expect(buildSteps({ fc: 1, tc: 1, ...readings }, { chemicals })[0].chemicalKind).toBe(
      expectedKind,
    );
  });

  test('pH down that is stocked by mass is dosed as dry acid', () => {
    const chemicals = [createChemical({ kind: 'ph_down', unit: 'lb', quantity: 5 })];

    expect(buildSteps({ ph: 8.4 }, { chemicals }).map(summarizeStep)).toEqual(['2 lb ph_down']);
  });
});
