rules_version = '2';

// Every request is denied unless a rule below allows it. A document has at most one client that can write it,
// its owner. Every other write goes through a Cloud Function.
service cloud.firestore {
  match /databases/{database}/documents {
    // Identity

    function getData(collectionName, documentId) {
      return get(/databases/$(database)/documents/$(collectionName)/$(documentId)).data;
    }

    // A role claim can be an hour stale, so the user document must agree with it and be visible.
    function isActiveUser() {
      return request.auth != null
        && getData('users', request.auth.uid).role == request.auth.token.role
        && getData('users', request.auth.uid).get('deletionRequestedAt', null) == null;
    }

    function hasRole(role) {
      return request.auth != null && request.auth.token.get('role', null) == role && isActiveUser();
    }

    function isAdmin() {
      return hasRole('admin');
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && isActiveUser();
    }

    // Relationships

    function isActiveStudent(batchId) {
      return hasRole('student') && getData('enrolments', batchId + '_' + request.auth.uid).status == 'active';
    }

    function isBatchTeacher(batchId) {
      return hasRole('teacher') && request.auth.uid in getData('batches', batchId).teacherIds;
    }

    function isLinkedParent(studentId) {
      return hasRole('parent') && getData('parentLinks', request.auth.uid + '_' + studentId).status == 'approved';
    }

    function isBatchMember(batchId) {
      return isActiveStudent(batchId) || isBatchTeacher(batchId);
    }

    // For a document with batchId. A member's list query must filter on batchId.
    function canReadBatchContent() {
      return isAdmin() || isBatchMember(resource.data.batchId);
    }

    // For a document with studentId and batchId. A list query of a student or parent must filter on studentId,
    // and that of a teacher on batchId.
    function canReadStudentRecord() {
      return isAdmin()
        || isUser(resource.data.studentId)
        || isLinkedParent(resource.data.studentId)
        || isBatchTeacher(resource.data.batchId);
    }

    // Lets a student or linked parent subscribe to `<id>_<studentId>` before the server creates it.
    function isMissingStudentRecord(documentId) {
      return resource == null && (isUser(documentId.split('_')[1]) || isLinkedParent(documentId.split('_')[1]));
    }

    // Validation

    function hasExactFields(fieldNames) {
      return request.resource.data.keys().hasOnly(fieldNames) && request.resource.data.keys().hasAll(fieldNames);
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isUnchanged(fieldName) {
      return !(fieldName in request.resource.data.diff(resource.data).affectedKeys());
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isOwnName(name) {
      return name == getData('users', request.auth.uid).name;
    }

    // Accounts

    match /users/{userId} {
      function isValidProfileUpdate(user) {
        return changesOnly(['name', 'email', 'language', 'isNameHidden', 'mutedCategories', 'announcementsReadAt'])
          && isText(user.name, 2, 60)
          && (isUnchanged('email') || user.email == null
            || (isText(user.email, 3, 254) && user.email.matches('[^@ ]+@[^@ ]+')))
          && (isUnchanged('language') || user.language in ['en', 'hi'])
          && (isUnchanged('isNameHidden') || user.isNameHidden is bool)
          && (isUnchanged('mutedCategories')
            || (user.mutedCategories is list && user.mutedCategories.join(',').matches('[a-zA-Z,]{0,200}')))
          && (isUnchanged('announcementsReadAt') || user.announcementsReadAt == request.time);
      }

      // The owner needs no role claim here: this read tells the app that the profile is missing or the claim stale.
      allow get: if request.auth != null && request.auth.uid == userId
        && (resource == null || resource.data.get('deletionRequestedAt', null) == null);
      allow read: if isAdmin();
      allow update: if isUser(userId) && isValidProfileUpdate(request.resource.data);
    }

    match /auditLog/{entryId} {
      allow read: if isAdmin();
    }

    // Institute and courses

    match /settings/institute {
      allow read: if isActiveUser();
    }

    match /courses/{courseId} {
      allow read: if isActiveUser();
    }

    match /batches/{batchId} {
      allow read: if isActiveUser();
    }

    match /enrolments/{enrolmentId} {
      allow get: if isMissingStudentRecord(enrolmentId);
      allow read: if canReadStudentRecord();
    }
  }
}
