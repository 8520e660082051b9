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

  allow read: if isActiveUser();
  allow create: if isNewAuthoredContent(postId, 2000)
    && hasExactFields(['authorId', 'author', 'clubId', 'clubName', 'text', 'photoKey',
      'photoAspectRatio', 'likeCount', 'commentCount', 'createdAt'])
    && request.resource.data.likeCount == 0
    && request.resource.data.commentCount == 0
    && isOwnPhotoOrNone(request.resource.data)
    && isOwnClubOrNone(request.resource.data);
  allow delete: if isActiveUser() && isAbsentOrOwn();

  match /comments/{commentId} {
    allow read: if isActiveUser();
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
