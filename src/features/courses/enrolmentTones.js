export const ENROLMENT_TONES = { active: 'success', pending_payment: 'warning', suspended: 'danger', ended: 'neutral' };
