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

    function hasCurrentAccess(data) {
      return hasAccount() && request.auth.uid in data.participantIds
        && (data.accessEndsAt == null || request.time.toMillis() < data.accessEndsAt);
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
      allow get: if isMissingDocument() || hasCurrentAccess(resource.data) || hasRole('operator');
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
      allow get: if isMissingDocument() || hasCurrentAccess(resource.data) || hasRole('operator');
    }

    // A booking's trail decides who may read its points.
    match /locationPoints/{chunkId} {
      allow list: if hasQueryLimit()
        && (hasCurrentAccess(getData('trails', resource.data.bookingId)) || hasRole('operator'));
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

    match /chatExcerpts/{incidentId} {
      allow get: if hasRole('operator');
    }

    match /auditLog/{entryId} {
      allow list: if hasQueryLimit() && hasRole('operator');
    }

    // Written by their owner.

    match /dogs/{dogId} {
      // `timestamp.date` fails on a day that does not exist, which denies the write.
      function isValidBirthDate(day) {
        return day.matches('(19|20)\\d\\d-\\d\\d-\\d\\d')
          && timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10])) <= request.time;
      }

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
          && (dog.birthDate == null || isValidBirthDate(dog.birthDate))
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

    match /blocks/{userId} {
      // Rules have no loops, so a write adds one id at most, and that id is checked.
      function isValidBlockList(blockList) {
        let previousIds = resource == null ? [] : resource.data.blockedIds;
        let addedIds = blockList.blockedIds.removeAll(previousIds);
        return hasExactFields(blockList, ['blockedIds'])
          && blockList.blockedIds.size() == blockList.blockedIds.toSet().size()
          && (addedIds.size() == 0
            || (addedIds.size() == 1 && isUuid(addedIds[0]) && addedIds[0] != userId));
      }

      allow get: if isUser(userId);
      allow create, update: if isUser(userId) && isValidBlockList(request.resource.data);
    }

    // Chat. The server writes threads, and a sender creates messages.

    function isThreadMember(threadId) {
      return hasAccount() && request.auth.uid in threadId.split('_');
    }

    match /threads/{threadId} {
      allow get: if isThreadMember(threadId);
      allow list: if hasQueryLimit() && isParticipant();
    }

    match /messages/{messageId} {
      function isPixelCount(value) {
        return value is int && value > 0 && value <= 10000;
      }

      function isValidPhoto(photo) {
        return hasExactFields(photo, ['url', 'width', 'height'])
          && isOwnPhotoUrl(photo.url) && isPixelCount(photo.width) && isPixelCount(photo.height);
      }

      function isValidDogCard(card) {
        return hasExactFields(card, ['name', 'photoUrl', 'diet', 'medication', 'routine'])
          && isText(card.name, 80)
          && (card.photoUrl == null || isOwnPhotoUrl(card.photoUrl))
          && isText(card.diet, 2000) && isText(card.medication, 2000) && isText(card.routine, 2000);
      }

      function hasValidContent(message) {
        return message.dogCard != null
          ? message.photo == null && message.body == '' && isValidDogCard(message.dogCard)
          : (message.photo != null ? isValidPhoto(message.photo) : message.body.trim() != '');
      }

      function isValidMessage(message) {
        return hasExactFields(message, [
            'id', 'threadId', 'senderId', 'body', 'photo', 'dogCard', 'sentAt', 'readAt'
          ])
          && message.id == messageId && isUuid(messageId)
          && message.senderId == request.auth.uid
          && message.sentAt == request.time
          && message.readAt == null
          && isText(message.body, 4000)
          && hasValidContent(message);
      }

      // The functions below repeat `findSendRefusal` in domain/chat/contact.ts, which names the
      // cause of a refusal for the user.

      function isDogInCare(thread) {
        return thread.get('paidBookingIds', []).size() > 0
          || request.time.toMillis() < thread.get('careEndsAt', 0);
      }

      function isActiveCaregiver(profile) {
        return profile.verification == 'approved' && !profile.suspended;
      }

      function hasBlocked(blockerId, blockedId) {
        return hasDocument('blocks', blockerId) && blockedId in getData('blocks', blockerId).blockedIds;
      }

      function isAwaitingReply(thread) {
        return !thread.get('hasBooking', false)
          && thread.get(['activity', 'sentCounts', 'caregiver'], 0) == 0
          && thread.get(['activity', 'sentCounts', 'owner'], 0) >= 20
          && request.auth.uid == thread.ownerId;
      }

      // Only `chat.prepareMessage` and a booking request create a thread, and deleting either
      // account deletes it.
      function canSendTo(thread) {
        return request.auth.uid in thread.participantIds
          && (isDogInCare(thread) || (
            !isAwaitingReply(thread)
              && !hasBlocked(thread.ownerId, thread.caregiverId)
              && !hasBlocked(thread.caregiverId, thread.ownerId)
              && isActiveCaregiver(getData('caregiverProfiles', thread.caregiverId))
          ));
      }

      allow list: if hasQueryLimit() && isThreadMember(resource.data.threadId);
      allow create: if request.auth != null
        && isValidMessage(request.resource.data)
        && canSendTo(getData('threads', request.resource.data.threadId));
    }
  }
}
