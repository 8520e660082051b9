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
