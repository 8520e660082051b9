match /users/{userId} {
  // A query must filter on visibility, so a private profile is absent from search.
  allow read: if isSelf(userId)
    || isActiveUser() && resource.data.visibility in ['public', 'connections'];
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
