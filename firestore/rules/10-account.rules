    // Accounts. oneTimeCodes has no rule, so only the server can use it.

    match /emailVerifications/{userId} {
      allow get: if isSelf(userId);
      allow update: if isSelf(userId)
        && hasChangedOnly(['notice', 'updatedAt'])
        && request.resource.data.notice == null
        && isLatestEdit();
    }

    match /guardianApprovals/{userId} {
      allow get: if isSelf(userId);
    }
