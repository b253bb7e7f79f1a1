export const DISCLAIMER =
  'Vitasprig is for information only. It does not diagnose or treat any condition, and it can’t warn about every risk. Talk to a doctor, pharmacist or dietitian about what is right for you, and before any change to a medicine.';

export const REFERENCE_SOURCE =
  'Targets (RDA, AI), upper limits (UL) and the sodium guidance are the Dietary Reference Intakes of the US National Academies, as published by the NIH Office of Dietary Supplements. Figures marked EFSA are from the European Food Safety Authority.';

export const INTERACTION_SOURCE =
  'Interactions come from US drug labels, NIH fact sheets and Memorial Sloan Kettering Cancer Center. The check covers common, published ones, and not medicines with each other. Its levels are Vitasprig’s own.';
