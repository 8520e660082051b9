// Only the server writes a company. Its invitations are closed to every client.
match /companies/{companyId} {
  allow read: if isActiveUser();
}
