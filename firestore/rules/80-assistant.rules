    // Chat and parent assessments: private to their author

    match /chatMessages/{id} {
      function isValidQuestion(data) {
        return hasExactFields(data, ['userId', 'role', 'text', 'createdAt', 'updatedAt'])
          && data.userId == request.auth.uid
          && data.role == 'user'
          && isText(data.text, 1, 2000)
          && isInstant(data.createdAt);
      }

      allow get: if isSelf(getScopeId(id));
      allow list: if isSelf(resource.data.userId);
      // The id of a reply has a second underscore.
      allow create: if isId(id)
        && id.split('_').size() == 2
        && isActiveUser(getScopeId(id))
        && isLatestEdit()
        && isValidQuestion(request.resource.data);
    }

    match /parentAssessments/{id} {
      function isValidAssessment(data) {
        return hasExactFields(data, ['parentId', 'answers', 'areaScores', 'guidance', 'createdAt',
            'updatedAt'])
          && data.parentId == request.auth.uid
          && data.answers is list
          && data.answers.size() == 12
          && data.answers.hasOnly([1, 2, 3, 4, 5])
          && hasExactFields(data.areaScores, ['support', 'expectations', 'matchday', 'independence'])
          && isNumberInRange(data.areaScores.support, 1, 5)
          && isNumberInRange(data.areaScores.expectations, 1, 5)
          && isNumberInRange(data.areaScores.matchday, 1, 5)
          && isNumberInRange(data.areaScores.independence, 1, 5)
          && data.guidance == null
          && isInstant(data.createdAt);
      }

      allow get: if isSelf(getScopeId(id));
      allow list: if isSelf(resource.data.parentId);
      allow create: if isId(id)
        && isActiveUser(getScopeId(id))
        && getCaller().role == 'parent'
        && isLatestEdit()
        && isValidAssessment(request.resource.data);
      allow delete: if isActiveUser(getScopeId(id));
    }
