// A report holds a copy of a message or a private profile, so its reporter cannot read it.
match /reports/{reportId} {
  allow read: if hasRole('editor');
}

match /suspensions/{userId} {
  allow read: if hasRole('editor');
}
