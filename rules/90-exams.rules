// Answer keys are in testPapers/{lessonId}/versions, which no statement opens.
match /testPapers/{lessonId} {
  allow get: if canOpenLesson(lessonId);
}

match /users/{userId}/testAttempts/{attemptId} {
  allow read: if isActiveOwner(userId);
}
