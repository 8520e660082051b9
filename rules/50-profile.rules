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

    allow read: if canReadCv();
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
