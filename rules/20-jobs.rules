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
