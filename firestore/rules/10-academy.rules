    // Academies, groups and parent links. Only the server writes them, and no client reads linkCodes.

    // The server sets a coach's academyId on approval and clears it on removal.
    function hasAcademyRole(academyId, roles) {
      return isSignedIn() && getCaller().academyId == academyId && getCaller().role in roles;
    }

    match /academies/{academyId} {
      allow get: if hasAcademyRole(academyId, ['player', 'parent', 'coach', 'director']);
    }

    match /inviteCodes/{code} {
      allow list: if hasAcademyRole(resource.data.academyId, ['coach', 'director']);
    }

    match /members/{userId} {
      allow list: if hasAcademyRole(resource.data.academyId, ['director'])
        || (hasAcademyRole(resource.data.academyId, ['coach'])
          && resource.data.category in ['staff', 'ungroupedPlayer']);
    }

    match /coachRequests/{userId} {
      allow get: if isSelf(userId);
      allow list: if hasAcademyRole(resource.data.academyId, ['director']);
    }

    match /groups/{groupId} {
      allow read: if isSignedIn() && request.auth.uid in resource.data.staffIds;
    }

    match /parentLinks/{id} {
      allow list: if isSelf(resource.data.playerId) || isSelf(resource.data.parentId);
    }
