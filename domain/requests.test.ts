import { certificateFormSchema, INSURANCE_MAX_RELATIVES, insuranceFormSchema } from './requests';

const CERTIFICATE = { kind: 'income', copyCount: 1, delivery: 'paper', comment: '' };
const RELATIVE = { fullName: 'Lily Clarke', birthDate: '2019-11-08' };

describe('certificateFormSchema', () => {
  it.each([1, 5])('accepts %d copies', (copyCount) => {
    expect(certificateFormSchema.safeParse({ ...CERTIFICATE, copyCount }).success).toBe(true);
  });

  it.each([0, 6, 1.5])('refuses %d copies', (copyCount) => {
    expect(certificateFormSchema.safeParse({ ...CERTIFICATE, copyCount }).success).toBe(false);
  });

  it('requires a non-blank comment for the kind "other"', () => {
    const result = certificateFormSchema.safeParse({ ...CERTIFICATE, kind: 'other', comment: ' ' });

    expect(result.error?.issues).toMatchObject([
      { path: ['comment'], message: 'certificateCommentRequired' },
    ]);
  });
});

describe('insuranceFormSchema', () => {
  it('normalizes a relative as people type one', () => {
    const relatives = [{ fullName: ' Lily   Clarke ', birthDate: '8.11.2019' }];

    expect(insuranceFormSchema.parse({ programId: 'family', relatives }).relatives).toEqual([
      RELATIVE,
    ]);
  });

  it('refuses more relatives than the limit', () => {
    const relatives = Array(INSURANCE_MAX_RELATIVES + 1).fill(RELATIVE);

    expect(insuranceFormSchema.safeParse({ programId: 'family', relatives }).success).toBe(false);
  });
});
