rules_version = '2';

// Everything is denied unless allowed here. A client writes only documents that it owns; all other
// writes go through functions. The limits repeat those of domain/, and tests/rules holds them equal.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedInAs(employeeId) {
      return request.auth != null && request.auth.uid == employeeId;
    }

    function isRoleInDocument(role) {
      let employee = get(/databases/$(database)/documents/employees/$(request.auth.uid)).data;
      return employee.approved
        && !employee.deactivated
        && role in employee.roles
        && request.auth.token.auth_time >= employee.tokensValidAfter;
    }

    // The same check as hasRole in domain/access.ts.
    function hasRole(role) {
      return request.auth != null
        && request.auth.token.get('approved', false) == true
        && role in request.auth.token.get('roles', [])
        && isRoleInDocument(role);
    }

    function isEmployee() {
      return hasRole('employee');
    }

    function isOwner(employeeId) {
      return isSignedInAs(employeeId) && isEmployee();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasExactFields(data, fields) {
      return data.keys().hasOnly(fields) && data.keys().hasAll(fields);
    }

    function isIdList(value, maxCount) {
      return value is list
        && value.size() <= maxCount
        && (value.size() == 0 || value.join(',').size() == value.size() * 37 - 1)
        && value.join(',').matches('([0-9a-f-]{36},?)*');
    }

    match /employees/{employeeId} {
      function isValidPhone(phone) {
        return phone == null || (phone is string && phone.matches('[+][1-9][0-9]{6,14}'));
      }

      allow read: if isSignedInAs(employeeId)
        || hasRole('admin')
        || (isEmployee() && resource.data.approved == true);
      allow update: if isOwner(employeeId)
        && changesOnly(['phone', 'locale', 'updatedAt'])
        && isValidPhone(request.resource.data.phone)
        && request.resource.data.locale in ['ru', 'en']
        && request.resource.data.updatedAt == request.time;

      match /private/profile {
        function isMinuteOfDay(value) {
          return value is int && value >= 0 && value < 1440;
        }

        function isValidQuietHours(quietHours) {
          return quietHours == null
            || (hasExactFields(quietHours, ['startMinute', 'endMinute', 'timeZone'])
              && isMinuteOfDay(quietHours.startMinute)
              && isMinuteOfDay(quietHours.endMinute)
              && quietHours.timeZone.matches('[A-Za-z0-9_+:/-]{1,64}'));
        }

        function isKindList(kinds) {
          return kinds is list
            && kinds.size() <= 4
            && kinds.hasOnly(['messages', 'requests', 'questions', 'greetings']);
        }

        allow get: if isOwner(employeeId);
        allow update: if isOwner(employeeId)
          && changesOnly(['disabledNotificationKinds', 'quietHours', 'pinnedChatIds', 'mutedChatIds'])
          && isKindList(request.resource.data.disabledNotificationKinds)
          && isValidQuietHours(request.resource.data.quietHours)
          && isIdList(request.resource.data.pinnedChatIds, 10)
          && isIdList(request.resource.data.mutedChatIds, 1000);
      }

      match /private/latestPush {
        allow get: if isOwner(employeeId);
      }

      match /notifications/{notificationId} {
        allow read: if isOwner(employeeId);
        allow update: if isOwner(employeeId)
          && changesOnly(['readAt'])
          && request.resource.data.readAt == request.time;
      }
    }

    match /posts/{postId} {
      allow read: if hasRole('editor') || (isEmployee() && resource.data.visible == true);

      match /responses/{employeeId} {
        function isValidResponse(response, previous) {
          let post = get(/databases/$(database)/documents/posts/$(postId)).data;
          let changedFields = response.diff(previous).affectedKeys();
          return post.visible
            && response.keys().hasOnly(['rsvp', 'acknowledged', 'updatedAt'])
            && response.updatedAt == request.time
            && (!('rsvp' in changedFields)
              || (post.kind == 'event' && response.rsvp in ['going', 'maybe', 'not_going']))
            && (!('acknowledged' in changedFields)
              || (post.mustRead && response.acknowledged == true));
        }

        allow read: if isOwner(employeeId) || hasRole('editor');
        allow create: if isOwner(employeeId) && isValidResponse(request.resource.data, {});
        allow update: if isOwner(employeeId) && isValidResponse(request.resource.data, resource.data);
      }
    }

    match /requests/{requestId} {
      allow read: if hasRole('hr') || isOwner(resource.data.employeeId);

      match /events/{eventId} {
        allow read: if hasRole('hr')
          || isOwner(get(/databases/$(database)/documents/requests/$(requestId)).data.employeeId);
      }
    }

    // Rules cannot hide authorId, so managers read questions through a function.
    match /questions/{questionId} {
      allow read: if isOwner(resource.data.authorId);
    }

    match /greetings/{greetingId} {
      allow read: if isOwner(resource.data.fromId) || isOwner(resource.data.toId);
    }

    match /chats/{chatId} {
      function isMember() {
        return isEmployee()
          && exists(/databases/$(database)/documents/chats/$(chatId)/members/$(request.auth.uid));
      }

      allow read: if isEmployee() && request.auth.uid in resource.data.memberIds;

      match /members/{employeeId} {
        allow read: if isMember();
        allow update: if isOwner(employeeId)
          && changesOnly(['lastReadAt'])
          && request.resource.data.lastReadAt >= resource.data.lastReadAt
          && request.resource.data.lastReadAt <= request.time;
      }

      match /messages/{messageId} {
        // size() counts UTF-16 units; the replacement makes it count code points.
        function isText(value, maxLength) {
          return value is string && value.replace('(?s).', 'x').size() <= maxLength;
        }

        function isMessageId(value) {
          return value.matches('[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}');
        }

        function isValidPhoto(attachment) {
          return hasExactFields(attachment, ['kind', 'name', 'contentType', 'width', 'height'])
            && attachment.kind == 'photo'
            && attachment.width is int && attachment.width > 0
            && attachment.height is int && attachment.height > 0;
        }

        function isValidDocument(attachment, file) {
          return hasExactFields(attachment, ['kind', 'name', 'contentType', 'sizeBytes'])
            && attachment.kind == 'document'
            && attachment.sizeBytes == file.sizeBytes;
        }

        // The file has the id of its message.
        function isValidAttachment(attachment) {
          let file = get(/databases/$(database)/documents/files/$(messageId)).data;
          return file.isComplete
            && file.purpose == 'attachment'
            && file.parentId == chatId
            && file.uploaderId == request.auth.uid
            && attachment.contentType == file.contentType
            && isText(attachment.name, 255)
            && (file.contentType == 'application/pdf'
              ? isValidDocument(attachment, file)
              : isValidPhoto(attachment));
        }

        function hasValidText(message) {
          return isText(message.text, 4000)
            && (message.text.trim() != '' || message.attachment != null)
            && isIdList(message.mentionIds, 200);
        }

        function isValidNewMessage(message) {
          return hasExactFields(message, ['senderId', 'text', 'attachment', 'replyToId', 'mentionIds',
              'reactions', 'event', 'deleted', 'editedAt', 'createdAt', 'updatedAt'])
            && isMessageId(messageId)
            && hasValidText(message)
            && (message.attachment == null || isValidAttachment(message.attachment))
            && (message.replyToId == null || isMessageId(message.replyToId))
            && message.reactions == {}
            && message.deleted == false
            && message.editedAt == null
            && message.createdAt == request.time;
        }

        function isValidEdit(message) {
          return changesOnly(['text', 'mentionIds', 'editedAt', 'updatedAt'])
            && !message.deleted
            && hasValidText(message)
            && message.editedAt == request.time
            && request.time < message.createdAt + duration.value(24, 'h');
        }

        function isValidDeletion(message) {
          return message == {
            'senderId': resource.data.senderId, 'text': '', 'attachment': null, 'replyToId': null,
            'mentionIds': [], 'reactions': {}, 'event': resource.data.event, 'deleted': true,
            'editedAt': null, 'createdAt': resource.data.createdAt, 'updatedAt': request.time
          };
        }

        function isWriteBySender(message) {
          return isMember()
            && message.senderId == request.auth.uid
            && message.event == null
            && message.updatedAt == request.time;
        }

        allow read: if isMember();
        allow create: if isWriteBySender(request.resource.data)
          && isValidNewMessage(request.resource.data);
        allow update: if isWriteBySender(request.resource.data)
          && (isValidEdit(request.resource.data) || isValidDeletion(request.resource.data));
      }
    }

    // The collection-group query for an employee's own memberships.
    match /{chatPath=**}/members/{employeeId} {
      allow list: if isOwner(resource.data.employeeId);
    }

    match /deviceTokens/{deviceTokenId} {
      allow read, delete: if isOwner(resource.data.employeeId);
    }

    match /config/company {
      allow get: if isEmployee();
    }

    match /config/domains {
      allow get: if hasRole('admin');
    }

    match /auditEvents/{auditEventId} {
      allow read: if hasRole('admin');
    }
  }
}
