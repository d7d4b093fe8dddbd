export type AssessmentSetting = 'public' | 'private';
export type Assessment = { id: string };
