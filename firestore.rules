rules_version = '2';

// There is no sign-in, so no client owns a document. Only the Functions and the
// operator's commands reach the database, through the Admin SDK.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
