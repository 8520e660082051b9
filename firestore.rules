rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Everything that no statement allows is denied. docs/data-access.md explains the model.

    function isSelf(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function isActiveUser() {
      return request.auth != null && getUser(request.auth.uid).isSuspended == false;
    }

    function isActiveOwner(userId) {
      return isSelf(userId) && isActiveUser();
    }

    // A claim outlives its removal by up to an hour, so the user document must agree with it.
    function hasRole(role) {
      return isActiveUser() && request.auth.token.role == role && getUser(request.auth.uid).role == role;
    }

    function isCompanyMember(companyId) {
      return isActiveUser() && companyId is string && getUser(request.auth.uid).companyId == companyId;
    }

    function hasBlocked(blockerId, blockedId) {
      return exists(/databases/$(database)/documents/users/$(blockerId)/blocks/$(blockedId));
    }

    function isBlockedEitherWay(otherUserId) {
      return hasBlocked(otherUserId, request.auth.uid) || hasBlocked(request.auth.uid, otherUserId);
    }

    function getPairId(firstUserId, secondUserId) {
      return firstUserId < secondUserId
        ? firstUserId + '_' + secondUserId
        : secondUserId + '_' + firstUserId;
    }

    // A get, or a query for at most 100 documents. It guards lists of other people's data.
    function isBoundedRead() {
      return request.method == 'get' || request.query.limit <= 100;
    }

    function hasExactFields(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Text that is not blank and has at most maxLength UTF-16 units.
    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength && value.trim().size() > 0;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, maxLength);
    }

    function isCityCode(value) {
      return value is string && value.matches('MN(11|2[1-3]|4[1-68]|6[1-57]|8[1-5])');
    }

    function isOptionalOwnMediaKey(value, purpose) {
      return value == null
        || value is string && value.matches(request.auth.uid + '_' + purpose + '_[0-9a-f-]{36}');
    }

    function isOwnSummary(summary) {
      let user = getUser(request.auth.uid);
      return summary == {'displayName': user.displayName, 'avatarKey': user.avatarKey};
    }

    // ---- Users ----

    match /users/{userId} {
      // A query must filter on visibility, so a private profile is absent from search.
      allow read: if isSelf(userId)
        || isActiveUser() && isBoundedRead() && resource.data.visibility in ['public', 'connections'];
      allow update: if isActiveOwner(userId)
        && changesOnly(['displayName', 'headline', 'city', 'avatarKey', 'visibility'])
        && isText(request.resource.data.displayName, 60)
        && isOptionalText(request.resource.data.headline, 100)
        && isCityCode(request.resource.data.city)
        && isOptionalOwnMediaKey(request.resource.data.avatarKey, 'avatar')
        && request.resource.data.visibility in ['public', 'connections', 'private'];

      match /private/account {
        function isOptionalPhone(value) {
          return value == null || value is string && value.matches('[+]976[0-9]{8}');
        }

        function isWeekdayList(value) {
          return value is list && value.size() <= 7
            && value.hasOnly(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']);
        }

        function isOptionalAvailability(value) {
          return value == null
            || value.size() == 4
              && isWeekdayList(value.morning) && isWeekdayList(value.afternoon)
              && isWeekdayList(value.evening) && isWeekdayList(value.night);
        }

        allow get: if isActiveOwner(userId);
        allow update: if isActiveOwner(userId)
          && changesOnly(['phone', 'availability'])
          && isOptionalPhone(request.resource.data.phone)
          && isOptionalAvailability(request.resource.data.availability);
      }

      match /devices/{token} {
        allow create, update: if isActiveOwner(userId)
          && token.matches('[0-9a-f-]{36}')
          && hasExactFields(['registeredAt'])
          && request.resource.data.registeredAt == request.time;
        allow delete: if isSelf(userId);
      }

      match /notifications/{notificationId} {
        allow read: if isActiveOwner(userId);
        allow update: if isActiveOwner(userId)
          && changesOnly(['isRead', 'pendingTokens'])
          && request.resource.data.isRead is bool
          && request.resource.data.pendingTokens.size() <= resource.data.pendingTokens.size()
          && resource.data.pendingTokens.hasAll(request.resource.data.pendingTokens);
      }
    }

    // ---- Jobs ----

    match /vacancies/{vacancyId} {
      allow read: if isActiveUser();
    }

    match /vacancyIndex/{shardIndex} {
      allow read: if isActiveUser();
    }

    match /users/{userId}/savedVacancies/{vacancyId} {
      allow read, delete: if isActiveOwner(userId);
      allow create, update: if isActiveOwner(userId)
        && hasExactFields(['savedAt'])
        && request.resource.data.savedAt == request.time
        && exists(/databases/$(database)/documents/vacancies/$(vacancyId));
    }

    match /users/{userId}/jobAlerts/{alertId} {
      function isSelectionOf(value, options) {
        return value is list && value.size() <= options.size() && value.hasOnly(options);
      }

      function hasValidFilters(alert) {
        return alert.query is string && alert.query.size() <= 100
          && isSelectionOf(alert.types, ['part_time', 'internship', 'full_time'])
          && (alert.city == null || isCityCode(alert.city))
          && isSelectionOf(alert.districts, ['MN1101', 'MN1104', 'MN1107', 'MN1110', 'MN1113',
            'MN1116', 'MN1119', 'MN1122', 'MN1125'])
          && (alert.minSalary == null
            || alert.minSalary is int && alert.minSalary > 0 && alert.minSalary <= 100000000)
          && isSelectionOf(alert.shifts, ['morning', 'afternoon', 'evening', 'night'])
          && alert.fitsFreeTime is bool;
      }

      allow read, delete: if isActiveOwner(userId);
      // Rules cannot count documents, so the ids 0 to 19 are the limit of 20 alerts.
      allow create: if isActiveOwner(userId)
        && alertId.matches('1?[0-9]')
        && hasExactFields(['query', 'types', 'city', 'districts', 'minSalary', 'shifts',
          'fitsFreeTime', 'matchLevel', 'lookupKeys', 'active', 'lastNotifiedAt',
          'lastNotifiedVacancyId', 'createdAt'])
        && hasValidFilters(request.resource.data)
        && request.resource.data.matchLevel in ['exact', 'typo', 'prefixTypo', 'twoEdits']
        && request.resource.data.lookupKeys.size() <= 27
        && request.resource.data.lookupKeys.join('').size() <= 1000
        && request.resource.data.active is bool
        && request.resource.data.lastNotifiedAt == null
        && request.resource.data.lastNotifiedVacancyId == null
        && request.resource.data.createdAt == request.time;
      allow update: if isActiveOwner(userId)
        && changesOnly(['active'])
        && request.resource.data.active is bool;
    }

    // ---- Companies ----

    // Only the server writes a company. Its invitations are closed to every client.
    match /companies/{companyId} {
      allow read: if isActiveUser();
    }

    // ---- Applications ----

    function getApplicationPath(applicationId) {
      return /databases/$(database)/documents/applications/$(applicationId);
    }

    match /applications/{applicationId} {
      function getAttemptId(application, attemptNumber) {
        return application.vacancyId + '_' + application.userId + '_' + string(attemptNumber);
      }

      // The id makes each attempt unique, and an attempt needs the previous one to be final.
      function isNextAttempt(application) {
        let attemptNumber = application.attemptNumber;
        return attemptNumber is int && attemptNumber in [1, 2, 3]
          && applicationId == getAttemptId(application, attemptNumber)
          && (attemptNumber == 1
            || get(getApplicationPath(getAttemptId(application, attemptNumber - 1))).data.stage
              in ['offered', 'rejected', 'withdrawn']);
      }

      function matchesOpenVacancy(application) {
        let vacancy = get(/databases/$(database)/documents/vacancies/$(application.vacancyId)).data;
        return vacancy.status == 'open'
          && (vacancy.deadlineEndsAt == null || request.time < vacancy.deadlineEndsAt)
          && application.companyId == vacancy.companyId
          && application.vacancy == {
            'title': vacancy.title,
            'company': vacancy.company,
            'contactUserId': vacancy.contactUserId,
            'status': vacancy.status
          };
      }

      function matchesApplicant(application) {
        let user = getUser(request.auth.uid);
        return application.userId == request.auth.uid
          && application.cvId == request.auth.uid
          && isOwnSummary(application.applicant)
          && application.applicantHeadline == (user.visibility == 'private' ? null : user.headline);
      }

      function isJustSubmitted(application) {
        return application.stage == 'submitted'
          && application.history == []
          && application.interview == null
          && application.createdAt == request.time
          && application.updatedAt == request.time;
      }

      allow read: if isActiveOwner(resource.data.userId)
        || isCompanyMember(resource.data.companyId) && isBoundedRead();
      allow create: if hasRole('student')
        && hasExactFields([
          'vacancyId', 'companyId', 'userId', 'cvId', 'attemptNumber', 'vacancy', 'applicant',
          'applicantHeadline', 'hasCoverNote', 'fitsSchedule', 'stage', 'history', 'interview',
          'createdAt', 'updatedAt'
        ])
        && matchesApplicant(request.resource.data)
        && isJustSubmitted(request.resource.data)
        && matchesOpenVacancy(request.resource.data)
        && isNextAttempt(request.resource.data)
        && request.resource.data.fitsSchedule in [true, false, null]
        && request.resource.data.hasCoverNote
          == existsAfter(/databases/$(database)/documents/applications/$(applicationId)/private/coverNote);

      // Written with its application. The company reads it through `openApplication` only.
      match /private/coverNote {
        allow create: if isActiveOwner(getAfter(getApplicationPath(applicationId)).data.userId)
          && !exists(getApplicationPath(applicationId))
          && hasExactFields(['text'])
          && isText(request.resource.data.text, 1000);
      }
    }

    match /companies/{companyId}/applicantCounts/{vacancyId} {
      allow read: if isCompanyMember(companyId);
    }

    // ---- CVs, connections and blocks ----

    // No rule matches a collection group, so no query reaches across CVs or blocks.
    match /cvs/{ownerId} {
      function isConnectedToOwner() {
        let path = /databases/$(database)/documents/connections/$(getPairId(ownerId, request.auth.uid));
        return exists(path) && get(path).data.status == 'accepted';
      }

      function isCvShared(owner) {
        return owner.isSuspended == false
          && (owner.visibility == 'public' || owner.visibility == 'connections' && isConnectedToOwner());
      }

      // An application grants nothing here: `openApplication` serves that CV and records the view.
      function canReadCv() {
        return isActiveOwner(ownerId)
          || isActiveUser() && isCvShared(getUser(ownerId)) && !isBlockedEitherWay(ownerId);
      }

      allow get: if canReadCv();
      allow update: if isActiveOwner(ownerId)
        && changesOnly(['updatedAt'])
        && request.resource.data.updatedAt == request.time;

      match /entries/{entryId} {
        function isCvDate(value) {
          return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
        }

        function isSkillEntry(entry) {
          return entry.section == 'skill'
            && entry.level is int && entry.level >= 1 && entry.level <= 5
            && [entry.organisation, entry.startDate, entry.endDate, entry.description].hasOnly([null]);
        }

        function isDatedEntry(entry) {
          return entry.section in ['education', 'experience', 'project']
            && entry.level == null
            && isOptionalText(entry.organisation, 100)
            && isOptionalText(entry.description, 1000)
            && isCvDate(entry.startDate)
            && (entry.endDate == null || isCvDate(entry.endDate) && entry.endDate >= entry.startDate);
        }

        allow read: if canReadCv() && isBoundedRead();
        allow create, update: if isActiveOwner(ownerId)
          && entryId.matches('[A-Za-z0-9-]{1,64}')
          && hasExactFields(['section', 'title', 'organisation', 'startDate', 'endDate', 'description', 'level'])
          && isText(request.resource.data.title, 100)
          && (isSkillEntry(request.resource.data) || isDatedEntry(request.resource.data));
        allow delete: if isActiveOwner(ownerId);
      }

      match /views/{viewId} {
        allow read: if isActiveOwner(ownerId);
      }
    }

    match /connections/{pairId} {
      // Checked by id, so that a member can also learn that no connection exists.
      allow get: if isActiveUser() && request.auth.uid in pairId.split('_');
      allow list: if isActiveUser() && request.auth.uid in resource.data.memberIds;
    }

    match /users/{blockerId}/blocks/{blockedId} {
      allow read: if isActiveOwner(blockerId);
    }

    // ---- Chats ----

    match /conversations/{conversationId} {
      // Checked by id, so that a member can listen before the conversation exists.
      function isChatMember() {
        return isActiveUser() && request.auth.uid in conversationId.split('_');
      }

      // Only `startConversation` creates it, and that callable decides who may start one.
      function isChatStarted() {
        return exists(/databases/$(database)/documents/conversations/$(conversationId));
      }

      allow get: if isChatMember();
      allow list: if isActiveUser() && request.auth.uid in resource.data.memberIds;

      match /messages/{messageId} {
        function canReceiveMessage(recipientId) {
          return exists(/databases/$(database)/documents/users/$(recipientId))
            && !isBlockedEitherWay(recipientId);
        }

        function isTextMessage(message) {
          return isText(message.text, 4000) && message.photoKey == null && message.photoAspectRatio == null;
        }

        function isPhotoMessage(message) {
          return message.text == null
            && message.photoKey != null && isOptionalOwnMediaKey(message.photoKey, 'chat')
            && message.photoAspectRatio is number
            && message.photoAspectRatio >= 0.5 && message.photoAspectRatio <= 2;
        }

        allow read: if isChatMember();
        allow create: if isChatMember()
          && messageId.matches('[0-9a-f-]{36}')
          && hasExactFields(['senderId', 'text', 'photoKey', 'photoAspectRatio', 'sentAt'])
          && request.resource.data.senderId == request.auth.uid
          && request.resource.data.sentAt == request.time
          && (isTextMessage(request.resource.data) || isPhotoMessage(request.resource.data))
          && isChatStarted()
          && canReceiveMessage(conversationId.split('_').removeAll([request.auth.uid])[0]);
      }

      // Members read both receipts from their copies on the conversation.
      match /receipts/{userId} {
        function isOwnReceipt() {
          return isSelf(userId) && isChatMember() && isChatStarted()
            && hasExactFields(['readUntil'])
            && request.resource.data.readUntil is timestamp
            && request.resource.data.readUntil <= request.time;
        }

        allow create: if isOwnReceipt();
        allow update: if isOwnReceipt() && request.resource.data.readUntil >= resource.data.readUntil;
      }
    }

    match /users/{userId}/badges/chats {
      allow get: if isActiveOwner(userId);
    }

    // ---- Feed ----

    function isNewAuthoredContent(contentId, maxLength) {
      return isActiveOwner(request.resource.data.authorId)
        && contentId.matches('[A-Za-z0-9-]{1,64}')
        && isOwnSummary(request.resource.data.author)
        && isText(request.resource.data.text, maxLength)
        && request.resource.data.createdAt == request.time;
    }

    match /posts/{postId} {
      function isOwnClubOrNone(post) {
        return post.clubId == null && post.clubName == null
          || post.clubId is string && post.clubId.matches('[A-Za-z0-9_-]+')
            && exists(/databases/$(database)/documents/users/$(request.auth.uid)/clubMemberships/$(post.clubId))
            && post.clubName == get(/databases/$(database)/documents/clubs/$(post.clubId)).data.name;
      }

      function isOwnPhotoOrNone(post) {
        return isOptionalOwnMediaKey(post.photoKey, 'post')
          && (post.photoKey == null
            ? post.photoAspectRatio == null
            : post.photoAspectRatio >= 0.8 && post.photoAspectRatio <= 2);
      }

      // Deleting what is already gone succeeds, so that a timed-out delete can be retried.
      function isAbsentOrOwn() {
        return resource == null || isSelf(resource.data.authorId);
      }

      allow read: if isActiveUser() && isBoundedRead();
      allow create: if isNewAuthoredContent(postId, 2000)
        && hasExactFields(['authorId', 'author', 'clubId', 'clubName', 'text', 'photoKey',
          'photoAspectRatio', 'likeCount', 'commentCount', 'createdAt'])
        && request.resource.data.likeCount == 0
        && request.resource.data.commentCount == 0
        && isOwnPhotoOrNone(request.resource.data)
        && isOwnClubOrNone(request.resource.data);
      allow delete: if isActiveUser() && isAbsentOrOwn();

      match /comments/{commentId} {
        allow read: if isActiveUser() && isBoundedRead();
        allow create: if isNewAuthoredContent(commentId, 1000)
          && hasExactFields(['authorId', 'author', 'text', 'createdAt'])
          && !isBlockedEitherWay(get(/databases/$(database)/documents/posts/$(postId)).data.authorId);
        allow delete: if isActiveUser() && isAbsentOrOwn();
      }
    }

    // Likes are stored under their owner, so no client can list who liked a post.
    match /users/{userId}/postLikes/{postId} {
      allow read, delete: if isActiveOwner(userId);
      allow create, update: if isActiveOwner(userId)
        && request.resource.data == {'postId': postId}
        && exists(/databases/$(database)/documents/posts/$(postId));
    }

    // ---- Clubs and events ----

    match /clubs/{clubId} {
      allow read: if isActiveUser();
    }

    match /events/{eventId} {
      allow read: if isActiveUser();
    }

    // Memberships and registrations are stored under their owner, so only their counts are public.
    match /users/{userId}/clubMemberships/{clubId} {
      allow read, delete: if isActiveOwner(userId);
      allow create, update: if isActiveOwner(userId)
        && request.resource.data == {'clubId': clubId}
        && exists(/databases/$(database)/documents/clubs/$(clubId));
    }

    match /users/{userId}/eventRegistrations/{eventId} {
      allow read: if isActiveOwner(userId);
    }

    // ---- Moderation ----

    // A report holds a copy of a message or a private profile, so its reporter cannot read it.
    match /reports/{reportId} {
      allow read: if hasRole('editor') && isBoundedRead();
    }

    match /suspensions/{userId} {
      allow read: if hasRole('editor') && isBoundedRead();
    }

    // ---- Learning ----

    function getLesson(lessonId) {
      return get(/databases/$(database)/documents/lessons/$(lessonId)).data;
    }

    function hasEntitlement(courseId) {
      return exists(/databases/$(database)/documents/users/$(request.auth.uid)/entitlements/$(courseId));
    }

    function isLessonUnlocked(lesson) {
      return lesson.isVisible && (lesson.order == 1 || hasEntitlement(lesson.courseId));
    }

    function canOpenLesson(lessonId) {
      return isActiveUser() && isLessonUnlocked(getLesson(lessonId)) || hasRole('editor');
    }

    // A student's query must filter on isPublished or isVisible, so drafts are absent from lists.
    match /courses/{courseId} {
      allow read: if isActiveUser() && resource.data.isPublished == true || hasRole('editor');
    }

    match /chapters/{chapterId} {
      allow read: if isActiveUser() && resource.data.isVisible == true || hasRole('editor');
    }

    match /lessons/{lessonId} {
      allow read: if isActiveUser() && resource.data.isVisible == true || hasRole('editor');
    }

    match /lessonContents/{lessonId} {
      allow get: if canOpenLesson(lessonId);
    }

    match /accessRequests/{requestId} {
      allow read: if isActiveOwner(resource.data.userId) || hasRole('editor') && isBoundedRead();
    }

    match /users/{userId}/entitlements/{courseId} {
      allow read: if isActiveOwner(userId);
    }

    match /users/{userId}/lessonProgress/{lessonId} {
      function isOptionalPercent(value) {
        return value == null || value is int && value >= 0 && value <= 100;
      }

      allow read: if isActiveOwner(userId);
      // The server records the progress of a test, with its score.
      allow create, update: if isSelf(userId)
        && canOpenLesson(lessonId)
        && getLesson(lessonId).kind != 'test'
        && hasExactFields(['courseId', 'completedAt', 'score'])
        && request.resource.data.courseId == getLesson(lessonId).courseId
        && request.resource.data.completedAt == request.time
        && isOptionalPercent(request.resource.data.score);
    }

    match /users/{userId}/reviewCards/{cardId} {
      function isReviewSchedule(schedule) {
        return schedule.size() == 7
          && schedule.dueAt is int && (schedule.reviewedAt == null || schedule.reviewedAt is int)
          && schedule.intervalDays is int && schedule.reviewCount is int && schedule.lapseCount is int
          && schedule.stability is number && schedule.difficulty is number;
      }

      function isReviewCard(card) {
        return isText(card.lessonId, 200) && isText(card.word, 60) && isText(card.meaning, 160)
          && (card.reading == '' || isText(card.reading, 80))
          && isText(card.example, 200) && isText(card.exampleTranslation, 240)
          && isReviewSchedule(card.schedule);
      }

      allow read: if isActiveOwner(userId);
      allow create, update: if isActiveOwner(userId)
        && hasExactFields(
          ['lessonId', 'word', 'reading', 'meaning', 'example', 'exampleTranslation', 'schedule'])
        && isReviewCard(request.resource.data);
    }

    // ---- Practice tests ----

    // Answer keys are in testPapers/{lessonId}/versions, which no statement opens.
    match /testPapers/{lessonId} {
      allow get: if canOpenLesson(lessonId);
    }

    match /users/{userId}/testAttempts/{attemptId} {
      allow read: if isActiveOwner(userId);
    }
  }
}
