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
        && getData('users', request.auth.uid).get('deletionRequestedAt', null) == null
        && isCurrentSession(getData('users', request.auth.uid));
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

    // Revoking refresh tokens leaves an ID token valid for up to an hour. See functions/domain/sessions.js.
    function isCurrentSession(user) {
      return user.get('sessionsRevokedAt', null) == null
        || request.auth.token.get('lastRevocationMs', request.auth.token.auth_time * 1000)
          >= user.sessionsRevokedAt.toMillis();
    }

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
        && (resource == null
          || (resource.data.get('deletionRequestedAt', null) == null && isCurrentSession(resource.data)));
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

    // Files and study material

    // Rules have no loops, so the joined list is matched. The split count rejects a comma inside an entry.
    function areOwnFiles(paths, scope, parentId, maxCount) {
      let pathPattern = 'users/' + request.auth.uid + '/' + scope + '/' + parentId + '/[A-Za-z0-9_-]{1,200}[.](jpg|png|pdf|mp4)';
      return paths is list && paths.size() <= maxCount
        && (paths.size() == 0
          || (parentId.matches('[A-Za-z0-9_-]+')
            && paths.join(',').split(',').size() == paths.size()
            && (paths.join(',') + ',').matches('(' + pathPattern + ',)+')));
    }

    match /materials/{materialId} {
      function isValidNote(material) {
        return material.kind == 'note' && material.mediaUrl == null && material.size == 0
          && isText(material.text, 1, 5000);
      }

      function isValidFile(material) {
        let extensionPatterns = { 'pdf': 'pdf', 'image': '(jpg|png)', 'video': 'mp4' };
        return material.kind in extensionPatterns && material.text == ''
          && areOwnFiles([material.mediaUrl], 'material', material.batchId, 1)
          && material.mediaUrl.matches('.*[.]' + extensionPatterns[material.kind])
          && material.size is int && material.size > 0
          && material.size <= (material.kind == 'video' ? 2048 : 20) * 1024 * 1024;
      }

      function isValidMaterial(material) {
        return hasExactFields(['batchId', 'authorId', 'authorName', 'title', 'kind', 'subject', 'chapter', 'mediaUrl',
            'text', 'size', 'version', 'createdAt', 'updatedAt'])
          && material.authorId == request.auth.uid && isOwnName(material.authorName)
          && isText(material.title, 2, 100) && isText(material.subject, 1, 40) && isText(material.chapter, 1, 60)
          && (isValidNote(material) || isValidFile(material))
          && material.updatedAt == request.time;
      }

      function getNextVersion() {
        return resource.data.version + (isUnchanged('mediaUrl') && isUnchanged('text') ? 0 : 1);
      }

      allow get: if resource == null && isActiveUser();
      allow read: if canReadBatchContent();
      allow create: if isBatchTeacher(request.resource.data.batchId) && isValidMaterial(request.resource.data)
        && request.resource.data.version == 1 && request.resource.data.createdAt == request.time;
      allow update: if isBatchTeacher(resource.data.batchId) && isValidMaterial(request.resource.data)
        && isUnchanged('authorId') && isUnchanged('batchId') && isUnchanged('createdAt')
        && request.resource.data.version == getNextVersion();
    }

    // Doubts

    function areOwnDoubtImages(paths, doubtId) {
      return areOwnFiles(paths, 'doubt', doubtId, 3) && !paths.join(',').matches('.*[.](pdf|mp4).*');
    }

    function canReadDoubt(doubt) {
      return isAdmin() || isUser(doubt.studentId) || isBatchTeacher(doubt.batchId);
    }

    match /doubts/{doubtId} {
      function isValidNewDoubt(doubt) {
        return hasExactFields(['studentId', 'studentName', 'batchId', 'subject', 'text', 'images', 'status',
            'assignedTeacherId', 'assignedTeacherName', 'assignedById', 'flaggedAt', 'closedAt', 'lastReplyAt',
            'openedAt', 'createdAt', 'updatedAt'])
          && doubt.studentId == request.auth.uid && isOwnName(doubt.studentName)
          && isText(doubt.subject, 1, 40) && areOwnDoubtImages(doubt.images, doubtId)
          && isText(doubt.text, doubt.images.size() > 0 ? 0 : 10, 2000)
          && doubt.status == 'open'
          && [doubt.assignedTeacherId, doubt.assignedTeacherName, doubt.assignedById].hasOnly([null])
          && [doubt.flaggedAt, doubt.closedAt, doubt.lastReplyAt].hasOnly([null])
          && [doubt.openedAt, doubt.createdAt, doubt.updatedAt].hasOnly([request.time]);
      }

      function isClosing(doubt) {
        return changesOnly(['status', 'closedAt', 'updatedAt'])
          && doubt.status == 'closed' && doubt.closedAt == request.time && doubt.updatedAt == request.time;
      }

      allow get: if resource == null && isActiveUser();
      allow read: if canReadDoubt(resource.data);
      allow create: if isActiveStudent(request.resource.data.batchId) && isValidNewDoubt(request.resource.data);
      allow update: if isUser(resource.data.studentId) && isClosing(request.resource.data);

      match /replies/{replyId} {
        function canReplyTo(doubt) {
          return isBatchTeacher(doubt.batchId) || (isActiveStudent(doubt.batchId) && isUser(doubt.studentId));
        }

        function isValidReply(reply) {
          return hasExactFields(['authorId', 'authorName', 'authorRole', 'text', 'images', 'createdAt'])
            && reply.authorId == request.auth.uid && isOwnName(reply.authorName) && hasRole(reply.authorRole)
            && areOwnDoubtImages(reply.images, doubtId)
            && isText(reply.text, reply.images.size() > 0 ? 0 : 1, 2000)
            && reply.createdAt == request.time;
        }

        allow read: if canReadDoubt(getData('doubts', doubtId));
        allow create: if canReplyTo(getData('doubts', doubtId)) && isValidReply(request.resource.data);
      }
    }

    // Assignments

    match /assignments/{assignmentId} {
      function isValidAssignment(assignment) {
        return hasExactFields(['batchId', 'authorId', 'title', 'subject', 'instructions', 'attachments', 'dueAt',
            'maxMarks', 'missingCheckAt', 'createdAt', 'updatedAt'])
          && assignment.authorId == request.auth.uid
          && isText(assignment.title, 2, 100) && isText(assignment.subject, 1, 40)
          && isText(assignment.instructions, 0, 4000)
          && areOwnFiles(assignment.attachments, 'assignment', assignment.batchId, 10)
          && assignment.dueAt is timestamp && assignment.missingCheckAt == assignment.dueAt
          && assignment.maxMarks is int && assignment.maxMarks >= 1 && assignment.maxMarks <= 1000
          && assignment.updatedAt == request.time;
      }

      allow get: if resource == null && isActiveUser();
      allow read: if canReadBatchContent();
      allow create: if isBatchTeacher(request.resource.data.batchId) && isValidAssignment(request.resource.data)
        && request.resource.data.createdAt == request.time;
      allow update: if isBatchTeacher(resource.data.batchId) && isValidAssignment(request.resource.data)
        && isUnchanged('authorId') && isUnchanged('batchId') && isUnchanged('createdAt');
    }

    match /submissions/{submissionId} {
      allow get: if isMissingStudentRecord(submissionId);
      allow read: if canReadStudentRecord();
    }

    // Live classes

    match /liveSessions/{sessionId} {
      function getSession() {
        return getData('liveSessions', sessionId);
      }

      function isRemoved() {
        return request.auth.uid in getSession().removedStudentIds;
      }

      function isAdmittedStudent() {
        return isActiveStudent(getSession().batchId) && !isRemoved();
      }

      function isSessionTeacher() {
        return isBatchTeacher(getSession().batchId) && request.auth.uid == getSession().teacherId;
      }

      function canReadRoom() {
        return isAdmin() || isBatchMember(getSession().batchId);
      }

      function isLiveStudent(studentId) {
        return isAdmittedStudent() && request.auth.uid == studentId && getSession().status == 'live';
      }

      function isLiveTeacher(teacherId) {
        return isSessionTeacher() && request.auth.uid == teacherId && getSession().status == 'live';
      }

      allow read: if canReadBatchContent();

      // The server derives attendance from these fields, so each one is tied to request.time or to stored values.
      match /participants/{studentId} {
        function isNewVisit(participant) {
          return hasExactFields(
              ['studentId', 'studentName', 'joinedAt', 'connectedAt', 'lastSeenAt', 'isConnected', 'earlierVisitsMs'])
            && participant.studentId == studentId
            && isOwnName(participant.studentName)
            && participant.connectedAt == request.time
            && participant.lastSeenAt == request.time
            && participant.isConnected == true
            && participant.earlierVisitsMs is int
            && participant.earlierVisitsMs >= 0;
        }

        function isRejoin(participant, stored) {
          return isNewVisit(participant)
            && isUnchanged('joinedAt')
            && participant.earlierVisitsMs
              <= stored.earlierVisitsMs + stored.lastSeenAt.toMillis() - stored.connectedAt.toMillis();
        }

        // 150 s is PRESENCE_TIMEOUT_MS. After a longer gap the student must start a new visit.
        function isHeartbeat(participant, stored) {
          return changesOnly(['lastSeenAt', 'isConnected'])
            && participant.lastSeenAt == request.time
            && participant.isConnected is bool
            && stored.isConnected
            && request.time <= stored.lastSeenAt + duration.value(150, 's');
        }

        allow read: if canReadRoom();
        allow create: if isLiveStudent(studentId)
          && isNewVisit(request.resource.data)
          && request.resource.data.joinedAt == request.time
          && request.resource.data.earlierVisitsMs == 0;
        allow update: if isLiveStudent(studentId)
          && (isHeartbeat(request.resource.data, resource.data) || isRejoin(request.resource.data, resource.data));
      }

      match /handRaises/{studentId} {
        allow read: if canReadRoom();
        allow create, update: if isLiveStudent(studentId)
          && hasExactFields(['sessionId', 'studentId', 'studentName', 'raisedAt', 'state'])
          && request.resource.data.sessionId == sessionId
          && request.resource.data.studentId == studentId
          && isOwnName(request.resource.data.studentName)
          && request.resource.data.raisedAt == request.time
          && request.resource.data.state in ['raised', 'lowered'];
      }

      match /publishers/{userId} {
        allow read: if canReadRoom();
        allow create, update: if (isLiveTeacher(userId)
            || (isLiveStudent(userId) && getSession().speaker.studentId == userId))
          && hasExactFields(['streamName', 'connectionId', 'isCameraOn', 'isMicrophoneOn', 'lastSeenAt'])
          && isText(request.resource.data.streamName, 1, 60)
          && (request.resource.data.connectionId == null || isText(request.resource.data.connectionId, 1, 60))
          && request.resource.data.isCameraOn is bool
          && request.resource.data.isMicrophoneOn is bool
          && request.resource.data.lastSeenAt == request.time;
      }

      // A student's message must be committed together with a chatCooldowns write that names it.
      match /messages/{messageId} {
        function startsCooldown() {
          let cooldown = getAfter(
            /databases/$(database)/documents/liveSessions/$(sessionId)/chatCooldowns/$(request.auth.uid)).data;
          return cooldown.messageId == messageId && cooldown.sentAt == request.time;
        }

        allow read: if canReadRoom() && !isRemoved();
        allow create: if (isLiveTeacher(request.resource.data.authorId)
            || (isLiveStudent(request.resource.data.authorId) && getSession().isChatEnabled && startsCooldown()))
          && messageId.matches('[A-Za-z0-9]{1,60}')
          && hasExactFields(['authorId', 'authorName', 'text', 'createdAt'])
          && isOwnName(request.resource.data.authorName)
          && isText(request.resource.data.text, 1, 300)
          && request.resource.data.createdAt == request.time;
      }

      match /chatCooldowns/{studentId} {
        allow create, update: if isLiveStudent(studentId)
          && hasExactFields(['messageId', 'sentAt'])
          && isText(request.resource.data.messageId, 1, 60)
          && request.resource.data.sentAt == request.time
          && (resource == null
            || request.time >= resource.data.sentAt + duration.value(getSession().chatIntervalSec, 's'));
      }

      match /votes/{studentId} {
        allow read: if isSessionTeacher() || (isAdmittedStudent() && request.auth.uid == studentId);
        allow create, update: if isLiveStudent(studentId)
          && hasExactFields(['pollId', 'option'])
          && request.resource.data.pollId == getSession().poll.id
          && getSession().poll.correctOption == null
          && request.resource.data.option in ['A', 'B', 'C', 'D'];
      }
    }

    match /attendance/{attendanceId} {
      allow read: if canReadStudentRecord();
    }

    // Recordings

    match /recordings/{recordingId} {
      allow read: if canReadBatchContent();
    }

    match /users/{userId}/playbackPositions/{recordingId} {
      function isValidPosition(position) {
        return hasExactFields(['recordingId', 'positionSec', 'durationSec', 'watchedAtMs', 'updatedAt'])
          && position.recordingId == recordingId
          && position.durationSec is number && position.durationSec > 0 && position.durationSec <= 86400
          && position.positionSec is number && position.positionSec >= 0 && position.positionSec <= position.durationSec
          && position.watchedAtMs is int && position.watchedAtMs <= (request.time + duration.value(5, 'm')).toMillis()
          && position.updatedAt == request.time;
      }

      allow read: if isUser(userId);
      // A phone that was offline must not replace a position that another phone saved later.
      allow create, update: if isUser(userId)
        && (isAdmin() || isBatchMember(getData('recordings', recordingId).batchId))
        && isValidPosition(request.resource.data)
        && (resource == null || request.resource.data.watchedAtMs >= resource.data.watchedAtMs);
    }

    // Tests

    match /tests/{testId} {
      // The editor subscribes to the test of a draft that is not published yet.
      allow get: if resource == null && hasRole('teacher');
      allow read: if isAdmin()
        || isBatchTeacher(resource.data.batchId)
        || (resource.data.published == true && isActiveStudent(resource.data.batchId));
    }

    match /testQuestions/{testId} {
      function canReadQuestions(batchId) {
        return isAdmin()
          || isBatchTeacher(batchId)
          || (isActiveStudent(batchId)
            && exists(/databases/$(database)/documents/attempts/$(testId + '_' + request.auth.uid)));
      }

      allow get: if canReadQuestions(resource.data.batchId);

      match /formulas/{chunkId} {
        allow read: if canReadQuestions(getData('testQuestions', testId).batchId);
      }
    }

    match /answerKeys/{testId} {
      function canReadKey(answerKey) {
        return isAdmin()
          || isBatchTeacher(answerKey.batchId)
          || (request.time >= answerKey.solutionsReleaseAt && isActiveStudent(answerKey.batchId));
      }

      allow get: if canReadKey(resource.data);

      match /formulas/{chunkId} {
        allow read: if canReadKey(getData('answerKeys', testId));
      }

      // The option split of a question reveals its key.
      match /statistics/questions {
        allow get: if canReadKey(getData('answerKeys', testId));
      }
    }

    match /attempts/{attemptId} {
      allow get: if isMissingStudentRecord(attemptId)
        || (resource == null && isBatchTeacher(getData('tests', attemptId.split('_')[0]).batchId));
      allow read: if canReadStudentRecord();
    }

    match /attemptDrafts/{attemptId} {
      function isOwnRunningAttempt(attempt) {
        return isActiveStudent(attempt.batchId)
          && attempt.studentId == request.auth.uid
          && attempt.submittedAt == null
          && request.time <= attempt.deadline;
      }

      function isQuestionMap(value) {
        return value is map
          && value.size() <= 300
          && value.keys().join('').size() <= 20000
          && value.values().join('').size() <= 12000;
      }

      allow get: if isUser(resource.data.studentId);
      allow create, update: if isOwnRunningAttempt(getData('attempts', attemptId))
        && hasExactFields(['studentId', 'phoneId', 'answers', 'changedAtMs', 'storedChangedAtMs', 'updatedAt'])
        && request.resource.data.studentId == request.auth.uid
        && request.resource.data.updatedAt == request.time
        && isText(request.resource.data.phoneId, 1, 60)
        && isQuestionMap(request.resource.data.answers)
        && isQuestionMap(request.resource.data.changedAtMs)
        && isQuestionMap(request.resource.data.storedChangedAtMs);
    }

    match /testResults/{testId} {
      allow read: if canReadBatchContent();
    }

    // Test drafts and student progress

    match /users/{userId}/testDrafts/{testId} {
      function isValidTestDraft(draft) {
        return hasExactFields(['batchId', 'content', 'updatedAt'])
          && isBatchTeacher(draft.batchId)
          && draft.content is string && draft.content.size() <= 1000000
          && draft.updatedAt == request.time;
      }

      allow read, delete: if isUser(userId) && hasRole('teacher');
      allow create: if isUser(userId) && isValidTestDraft(request.resource.data);
      allow update: if isUser(userId) && isValidTestDraft(request.resource.data) && isUnchanged('batchId');
    }

    match /users/{userId}/reviewCards/{testId} {
      function isValidSchedule(schedule) {
        return schedule.keys().hasOnly(['dueAt', 'reviewedAt', 'stability', 'difficulty', 'reviewCount', 'lapseCount'])
          && schedule.dueAt is timestamp && schedule.reviewedAt is timestamp
          && schedule.stability is number && schedule.difficulty is number
          && schedule.reviewCount is int && schedule.lapseCount is int;
      }

      // Rules cannot iterate over a map, so a write changes one schedule and names it in lastQuestionId.
      function isValidReview(cards) {
        return changesOnly(['schedules', 'lastQuestionId'])
          && isText(cards.lastQuestionId, 1, 40)
          && cards.schedules.size() <= 300
          && cards.schedules.diff(resource.data.get('schedules', {})).affectedKeys().hasOnly([cards.lastQuestionId])
          && isValidSchedule(cards.schedules[cards.lastQuestionId]);
      }

      allow read: if isUser(userId);
      allow update: if isUser(userId) && isValidReview(request.resource.data);
    }

    match /studentSummaries/{summaryId} {
      allow read: if canReadStudentRecord();
      allow get: if isMissingStudentRecord(summaryId) || (resource == null && isBatchTeacher(summaryId.split('_')[0]));
    }

    match /leaderboards/{batchId} {
      allow get: if isAdmin() || isBatchMember(batchId);
    }

    // Parents

    match /parentLinks/{linkId} {
      allow read: if isAdmin() || isUser(resource.data.parentId) || isUser(resource.data.studentId);
    }

    match /parentLinkRequests/{requestId} {
      allow read: if isAdmin() || isUser(resource.data.parentId);
    }

    match /linkCodes/{code} {
      allow get: if isAdmin();
    }

    // Parent chat

    match /chatChannels/{channelId} {
      // The transaction that approves or revokes a parent link also sets isActive.
      function isParticipant(channel) {
        return channel.isActive == true
          && ((hasRole('parent') && channel.parentId == request.auth.uid)
            || (hasRole('teacher') && channel.teacherId == request.auth.uid));
      }

      allow read: if isParticipant(resource.data);

      match /messages/{messageId} {
        allow read: if isParticipant(getData('chatChannels', channelId));
        allow create: if isParticipant(getData('chatChannels', channelId))
          && hasExactFields(['authorId', 'text', 'createdAt'])
          && request.resource.data.authorId == request.auth.uid
          && isText(request.resource.data.text, 1, 2000)
          && request.resource.data.createdAt == request.time;
      }
    }

    // Announcements

    match /announcements/{announcementId} {
      function isWardEnrolled(wardIds, wardIndex, batchId) {
        return wardIds.size() > wardIndex && getData('enrolments', batchId + '_' + wardIds[wardIndex]).status == 'active';
      }

      // Rules have no loops. The server limits wardIds to 8 entries and updates it with each link.
      function hasWardInBatch(batchId) {
        let wardIds = getData('users', request.auth.uid).get('wardIds', []);
        return isWardEnrolled(wardIds, 0, batchId) || isWardEnrolled(wardIds, 1, batchId)
          || isWardEnrolled(wardIds, 2, batchId) || isWardEnrolled(wardIds, 3, batchId)
          || isWardEnrolled(wardIds, 4, batchId) || isWardEnrolled(wardIds, 5, batchId)
          || isWardEnrolled(wardIds, 6, batchId) || isWardEnrolled(wardIds, 7, batchId);
      }

      function isInAudience(audience) {
        return isActiveUser()
          && (audience == 'all' || isAdmin() || isBatchMember(audience) || (hasRole('parent') && hasWardInBatch(audience)));
      }

      function isAuthor(announcement) {
        return isUser(announcement.authorId)
          && (isAdmin() || (announcement.audience != 'all' && isBatchTeacher(announcement.audience)));
      }

      function isValidAnnouncement(announcement) {
        return hasExactFields(['audience', 'batchId', 'authorId', 'authorName', 'kind', 'title', 'body', 'eventAt',
            'createdAt', 'updatedAt'])
          && isText(announcement.audience, 1, 200)
          && announcement.batchId == (announcement.audience == 'all' ? null : announcement.audience)
          && isOwnName(announcement.authorName)
          && announcement.kind in ['general', 'exam_date', 'special_class', 'event']
          && (announcement.kind == 'general' ? announcement.eventAt == null : announcement.eventAt is timestamp)
          && isText(announcement.title, 2, 100)
          && isText(announcement.body, 0, 3000)
          && announcement.updatedAt == request.time;
      }

      allow get: if resource == null && isActiveUser();
      allow read: if isAdmin() || isInAudience(resource.data.audience);
      allow create: if isAuthor(request.resource.data) && isValidAnnouncement(request.resource.data)
        && request.resource.data.createdAt == request.time;
      // A retried creation arrives as an update with a new createdAt.
      allow update: if isAuthor(resource.data) && isValidAnnouncement(request.resource.data)
        && isUnchanged('audience') && isUnchanged('authorId')
        && (isUnchanged('createdAt') || request.resource.data.createdAt == request.time);
      allow delete: if isAuthor(resource.data);
    }

    // Notifications

    match /users/{userId}/notifications/{notificationId} {
      allow read: if isUser(userId);
      allow update: if isUser(userId) && changesOnly(['readAt']) && request.resource.data.readAt == request.time;
    }

    // Fees. No client reads paymentOrders, paymentEvents or counters.

    match /invoices/{invoiceId} {
      allow read: if isAdmin() || isUser(resource.data.studentId) || isLinkedParent(resource.data.studentId);
    }

    match /paymentReviews/{reviewId} {
      allow read: if isAdmin();
    }
  }
}
