export function buildActiveEnrolmentsQuery(db, batchId) {
  return db.collection('enrolments').where('batchId', '==', batchId).where('status', '==', 'active');
}
