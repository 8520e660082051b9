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
  allow read: if isActiveOwner(resource.data.userId) || hasRole('editor');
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
