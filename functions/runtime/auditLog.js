/**
 * Adds an audit log entry to `writer` (a transaction or write batch), so that it commits with the change.
 * `category` is 'role', 'money' or 'access'. `target` is `{ id, name }` of the affected user.
 */
export function addAuditEntry(writer, { db, caller, now }, { category, action, target, details = {} }) {
  writer.create(db.collection('auditLog').doc(), {
    category,
    action,
    actorId: caller?.id ?? null,
    actorName: caller?.name ?? null,
    targetId: target.id,
    targetName: target.name,
    details,
    createdAt: now,
  });
}
