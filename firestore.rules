rules_version = '2';

// Everything is denied unless a rule allows it. The server uses the Admin SDK and bypasses rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasDocument(collection, id) {
      return exists(/databases/$(database)/documents/$(collection)/$(id));
    }

    function getData(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function hasAccount() {
      return request.auth != null && hasDocument('accounts', request.auth.uid);
    }

    function isUser(userId) {
      return hasAccount() && request.auth.uid == userId;
    }

    // Roles come from Firestore, because a token outlives a revocation.
    function hasRole(role) {
      return request.auth != null && role in getData('users', request.auth.uid).roles;
    }

    function isParticipant() {
      return hasAccount() && request.auth.uid in resource.data.participantIds;
    }

    function hasAccessTime() {
      return resource.data.accessEndsAt == null
        || request.time.toMillis() < resource.data.accessEndsAt;
    }

    // Lets a listener wait for a document that does not exist yet, or see one deleted.
    function isMissingDocument() {
      return hasAccount() && resource == null;
    }

    function hasQueryLimit() {
      return request.query.limit <= 500;
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isUuid(value) {
      return value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}');
    }

    // Rules do not know the media prefix. The app checks it before it loads any image.
    function isOwnPhotoUrl(url) {
      return isText(url, 500) && url.matches('.*/' + request.auth.uid + '/photos/[\\w-]+[.]jpg');
    }

    // Written by the server, read by the user they describe.

    match /accounts/{userId} {
      allow get: if isUser(userId);
    }

    match /users/{userId} {
      allow get: if isUser(userId) || hasRole('operator');
    }

    match /caregiverProfiles/{userId} {
      allow get: if isUser(userId) || hasRole('operator');
      allow list: if hasQueryLimit() && hasRole('operator');
    }

    match /verifications/{userId} {
      allow get: if isUser(userId) || hasRole('operator');
      allow list: if hasQueryLimit() && hasRole('operator');
    }

    match /rates/{userId} {
      allow get: if isUser(userId) || hasRole('operator');
    }

    match /availability/{userId} {
      allow get: if isUser(userId) || hasRole('operator');
    }

    // Written by the server, read by the parties of a booking and by operators.

    match /bookings/{bookingId} {
      allow get: if isMissingDocument() || isParticipant() || hasRole('operator');
      allow list: if hasQueryLimit() && (
        isUser(resource.data.ownerId) || isUser(resource.data.caregiverId) || hasRole('operator')
      );
    }

    match /careCards/{bookingId} {
      allow get: if isMissingDocument()
        || (isParticipant() && hasAccessTime())
        || hasRole('operator');
    }

    match /payments/{paymentId} {
      allow get: if isUser(resource.data.ownerId) || hasRole('operator');
      allow list: if hasQueryLimit() && (isUser(resource.data.ownerId) || hasRole('operator'));
    }

    match /reviews/{reviewId} {
      allow get: if isMissingDocument()
        || isUser(resource.data.authorId)
        || isUser(resource.data.targetId)
        || hasRole('operator');
    }

    match /trails/{bookingId} {
      allow get: if isMissingDocument()
        || (isParticipant() && hasAccessTime())
        || hasRole('operator');
    }

    match /photos/{photoId} {
      allow list: if hasQueryLimit() && (isParticipant() || hasRole('operator'));
    }

    match /serviceNotes/{noteId} {
      allow list: if hasQueryLimit() && (isParticipant() || hasRole('operator'));
    }

    // Written by the server, read by operators.

    match /incidents/{incidentId} {
      allow get: if hasRole('operator');
      allow list: if hasQueryLimit() && (isUser(resource.data.reporterId) || hasRole('operator'));
    }

    match /auditLog/{entryId} {
      allow list: if hasQueryLimit() && hasRole('operator');
    }

    // Written by their owner.

    match /dogs/{dogId} {
      function isValidDog(dog) {
        return hasExactFields(dog, [
            'id', 'ownerId', 'name', 'breed', 'birthDate', 'size', 'weightKg', 'photoUrl',
            'medication', 'diet', 'routine', 'vaccines', 'temperament', 'vet', 'emergencyContact',
            'archived'
          ])
          && dog.id == dogId && isUuid(dogId)
          && dog.ownerId == request.auth.uid
          && isText(dog.name, 80) && dog.name.trim().size() > 0
          && isText(dog.breed, 80)
          && (dog.birthDate == null
            || dog.birthDate.matches('(19|20)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])'))
          && dog.size in ['small', 'medium', 'large']
          && (dog.weightKg == null
            || (dog.weightKg is number && dog.weightKg > 0 && dog.weightKg <= 120))
          && (dog.photoUrl == null || isOwnPhotoUrl(dog.photoUrl))
          && isText(dog.medication, 2000)
          && isText(dog.diet, 2000)
          && isText(dog.routine, 2000)
          && isText(dog.vaccines, 2000)
          && isText(dog.temperament, 2000)
          && isText(dog.vet, 2000)
          && isText(dog.emergencyContact, 2000)
          && dog.archived is bool;
      }

      allow get: if isUser(resource.data.ownerId);
      allow list: if hasQueryLimit() && isUser(resource.data.ownerId);
      allow create: if hasRole('owner') && isValidDog(request.resource.data);
      allow update: if isUser(resource.data.ownerId) && isValidDog(request.resource.data);
    }

    match /favorites/{favoriteId} {
      function isValidFavorite(favorite) {
        return hasExactFields(favorite, ['ownerId', 'caregiverId'])
          && favorite.ownerId == request.auth.uid
          && isUuid(favorite.caregiverId)
          && favoriteId == favorite.ownerId + '_' + favorite.caregiverId;
      }

      allow list: if hasQueryLimit() && isUser(resource.data.ownerId);
      allow create, update: if hasRole('owner') && isValidFavorite(request.resource.data);
      allow delete: if isUser(favoriteId.split('_')[0]);
    }
  }
}
