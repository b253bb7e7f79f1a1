export const DISCLAIMER =
  'Vitasprig is for information only. It does not diagnose or treat any condition. Talk to a doctor, pharmacist or dietitian about what is right for you.';

export const REFERENCE_SOURCE =
  'Targets (RDA, AI) and upper limits (UL) are the Dietary Reference Intakes of the US National Academies, as published by the NIH Office of Dietary Supplements. The caffeine figure is guidance from the European Food Safety Authority (EFSA).';
