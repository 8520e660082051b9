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
