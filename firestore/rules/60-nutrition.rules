    // Nutrition

    match /nutritionSettings/{id} {
      function isValidExclusions(setting) {
        return hasExactFields(setting, ['kind', 'diet', 'allergens'])
          && setting.diet in ['any', 'noPork', 'vegetarian', 'vegan']
          && setting.allergens is list
          && setting.allergens.size() <= 10
          && setting.allergens.hasOnly(['milk', 'egg', 'fish', 'shellfish', 'treeNut', 'peanut',
            'wheat', 'soy', 'sesame', 'gluten']);
      }

      function isValidBottle(setting) {
        return hasExactFields(setting, ['kind', 'volumeMl'])
          && isIntegerInRange(setting.volumeMl, 200, 2000);
      }

      // The field list keeps the two weights of a sweat test out of the database.
      function isValidSweatTest(setting) {
        return hasExactFields(setting, ['kind', 'date', 'isHotDay', 'rateMlPerHour'])
          && isDate(setting.date)
          && setting.isHotDay is bool
          && isIntegerInRange(setting.rateMlPerHour, 150, 3000);
      }

      function getSettingKey(setting) {
        return setting.kind == 'sweatTest' && setting.isHotDay ? 'hotSweatTest' : setting.kind;
      }

      function isValidSetting(setting) {
        return id == request.auth.uid + '_' + getSettingKey(setting)
          && ((setting.kind == 'exclusions' && isValidExclusions(setting))
            || (setting.kind == 'bottle' && isValidBottle(setting))
            || (setting.kind == 'sweatTest' && isValidSweatTest(setting)));
      }

      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create, update: if isOwnPlayerWrite(id)
        && hasExactFields(request.resource.data, ['playerId', 'setting', 'updatedAt'])
        && isValidSetting(request.resource.data.setting);
      allow delete: if isActivePlayer(getScopeId(id));
    }

    match /nutritionAdjustments/{id} {
      function isValidTimingChange(change) {
        return hasExactFields(change, ['kind', 'sessionId', 'scheduledTime', 'minute', 'shiftMin'])
          && isId(change.sessionId)
          && (change.scheduledTime == null || isTimeOfDay(change.scheduledTime))
          && isIntegerInRange(change.minute, 0, 2880)
          && isIntegerInRange(change.shiftMin, 0, 2880);
      }

      function isValidHeat(heat) {
        return hasExactFields(heat, ['kind', 'isHotDay']) && heat.isHotDay is bool;
      }

      function isValidMatchesAnswer(answer) {
        return hasExactFields(answer, ['kind', 'matchCount', 'durationMin'])
          && isIntegerInRange(answer.matchCount, 0, 5)
          && isIntegerInRange(answer.durationMin, 1, 600);
      }

      function isValidSwap(swap) {
        return hasExactFields(swap, ['kind', 'stepKey', 'dishName'])
          && isId(swap.stepKey)
          && isText(swap.dishName, 1, 80);
      }

      function isValidAdjustment(adjustment) {
        return (adjustment.kind in ['start', 'finish'] && isValidTimingChange(adjustment))
          || (adjustment.kind == 'heat' && isValidHeat(adjustment))
          || (adjustment.kind == 'matches' && isValidMatchesAnswer(adjustment))
          || (adjustment.kind == 'swap' && isValidSwap(adjustment));
      }

      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create, update: if isOwnPlayerWrite(id)
        && hasExactFields(request.resource.data, ['playerId', 'date', 'adjustment', 'updatedAt'])
        && isDate(request.resource.data.date)
        && isValidAdjustment(request.resource.data.adjustment);
      allow delete: if isActivePlayer(getScopeId(id));
    }

    match /drinkLogs/{id} {
      allow get: if isViewer(getScopeId(id));
      allow list: if isViewer(resource.data.playerId);
      allow create, update: if isOwnPlayerWrite(id)
        && hasExactFields(request.resource.data, ['playerId', 'date', 'volumeMl', 'updatedAt'])
        && isDate(request.resource.data.date)
        && isIntegerInRange(request.resource.data.volumeMl, 20, 2000);
      allow delete: if isActivePlayer(getScopeId(id));
    }
