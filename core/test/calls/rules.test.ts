import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { canBeDialled, emergencyNumberIn, isAbroad } from '../../src/calls/rules';

describe('dialling rules', () => {
  it.each([
    ['911', '911'],
    ['9-1-1', '911'],
    ['+1 911', '911'],
    ['9911', '911'],
    ['112', '112'],
    ['988', '988'],
    ['91', null],
    ['', null],
  ])('reads %j as the emergency number %j', (typed, number) => {
    expect(emergencyNumberIn(typed)).toBe(number);
  });

  it('never takes a whole number for an emergency', () => {
    fc.assert(fc.property(fc.stringMatching(/^\d{7,15}$/), typed => !emergencyNumberIn(typed)));
  });

  it.each([
    ['+12025550102', 'US', false],
    ['+18005550102', 'US', false],
    ['+18765550102', 'US', true],
    ['+14165550102', 'US', true],
    ['+14165550102', 'CA', false],
    ['+442079460102', 'US', true],
    ['+881612345678', 'US', true],
  ])('%s from %s is abroad: %s', (phone, country, abroad) => {
    expect(isAbroad(phone, country)).toBe(abroad);
  });

  it('dials only whole numbers and emergency numbers', () => {
    const typed = ['(202) 555-0102', '911', '202555', '*#'];
    expect(typed.map(one => canBeDialled(one, 'US'))).toEqual([true, true, false, false]);
  });
});
