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

  allow read: if isActiveOwner(resource.data.userId) || isCompanyMember(resource.data.companyId);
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
