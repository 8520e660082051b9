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
