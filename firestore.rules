rules_version = '2';

// Bank data reaches the app only through callables. Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    // Rules ignore token revocation, so the token's session must still exist.
    function isOwner(uid) {
      return request.auth != null
        && request.auth.uid == uid
        && request.auth.token.get('sessionId', null) is string
        && exists(/databases/$(database)/documents/users/$(uid)/sessions/$(request.auth.token.sessionId));
    }

    function arePreferences(data) {
      return data.keys().hasOnly(['notifyFees', 'notifyPayments', 'notifyApplications', 'notifySupport'])
        && data.values().hasOnly([true, false]);
    }

    match /users/{uid}/settings/preferences {
      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid) && arePreferences(request.resource.data);
    }

    match /users/{uid}/live/changes {
      allow get: if isOwner(uid);
    }
  }
}
