rules_version = '2';

// The limits repeat src/domain/records. test/backend/rules keeps the two in agreement.
// Paths without a match, including the sign-in and look-up collections, are closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    match /accounts/{userId} {
      // A device whose tokens ended with the account can still learn that it was deleted.
      allow get: if resource == null || isOwner(userId);
    }

    // No rule allows delete: a record is deleted by setting `deleted`, which other devices pull.
    match /users/{userId} {
      allow get: if isOwner(userId);
      allow update: if canWrite(userId, userId) && isProfile(request.resource.data);

      match /emergencyCard/{id} {
        allow read: if isOwner(userId);
        allow create, update: if canWrite(userId, id) && isEmergencyCard(request.resource.data);
      }
      match /medications/{id} {
        allow read: if isOwner(userId);
        allow create, update: if canWrite(userId, id) && isMedication(request.resource.data);
      }
      match /contacts/{id} {
        allow read: if isOwner(userId);
        allow create, update: if canWrite(userId, id) && isContact(request.resource.data);
      }
      match /doctorQuestions/{id} {
        allow read: if isOwner(userId);
        allow create, update: if canWrite(userId, id) && isDoctorQuestion(request.resource.data);
      }
      match /offPeriods/{id} {
        allow read: if isOwner(userId);
        allow create, update: if canWrite(userId, id) && isOffPeriod(request.resource.data);
      }
      match /doseLogs/{id} {
        allow read: if isOwner(userId);
        allow create, update: if canWrite(userId, id) && isDoseLog(request.resource.data);
      }
      match /symptoms/{id} {
        allow read: if isOwner(userId);
        allow create, update: if canWrite(userId, id) && isSymptom(request.resource.data);
      }
      match /noOffDays/{id} {
        allow read: if isOwner(userId);
        allow create, update: if canWrite(userId, id) && isEvent(request.resource.data, ['at'])
          && isInstant(request.resource.data.at);
      }
    }

    // Access

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives its account by up to an hour, so each write checks the status.
    function isAccountActive(userId) {
      return get(/databases/$(database)/documents/accounts/$(userId)).data.status == 'active';
    }

    function canWrite(userId, id) {
      let data = request.resource.data;
      return isOwner(userId)
        && data.userId == userId
        && data.id == id
        && isId(id)
        && data.deleted is bool
        && data.syncedAt == request.time
        && isInstant(data.updatedAt)
        && (resource == null || data.updatedAt > resource.data.updatedAt)
        && isAccountActive(userId);
    }

    // Records. Reading an absent field is an error, so every field that is checked is required.

    function hasOnlyFields(data, fields) {
      return data.keys().hasOnly(fields.concat(['id', 'userId', 'updatedAt', 'deleted', 'syncedAt']));
    }

    function isProfile(data) {
      return hasOnlyFields(data, [
          'accountSubject', 'displayName', 'createdAt', 'textScale', 'quickUnlock', 'theme',
          'phoneRegion', 'timingMedicationIds'
        ])
        && !data.deleted
        && data.accountSubject == resource.data.accountSubject
        && data.createdAt == resource.data.createdAt
        && isText(data.displayName, 80)
        && data.textScale is number && data.textScale >= 1 && data.textScale <= 2
        && data.quickUnlock is bool
        && data.theme in ['system', 'light', 'dark']
        && (data.phoneRegion == null || data.phoneRegion.matches('[A-Z]{2}'))
        && (data.timingMedicationIds == null || isIdList(data.timingMedicationIds));
    }

    function isEmergencyCard(data) {
      return hasOnlyFields(data, [
          'fullName', 'birthDate', 'conditions', 'allergies', 'hospitalName', 'hospitalPhone',
          'doctorName', 'bloodType', 'notes', 'emergencyNumber', 'implantedDevices',
          'swallowingNeeds', 'doctorInstructions', 'speechPhrases'
        ])
        && data.id == 'main'
        && !data.deleted
        && isText(data.fullName, 80)
        && (data.birthDate == null || isDay(data.birthDate))
        && isText(data.conditions, 500)
        && isText(data.allergies, 500)
        && isText(data.hospitalName, 80)
        && (data.hospitalPhone == null || isPhone(data.hospitalPhone))
        && isText(data.doctorName, 80)
        && isOptionalText(data.bloodType, 20)
        && isOptionalText(data.notes, 500)
        && (data.emergencyNumber == null || data.emergencyNumber.matches('[0-9]{2,6}'))
        && isText(data.implantedDevices, 500)
        && isText(data.swallowingNeeds, 500)
        && isText(data.doctorInstructions, 500)
        && (data.speechPhrases == null || isPhraseList(data.speechPhrases));
    }

    // Rules have no loops, so only the newest schedule revision is checked.
    function isMedication(data) {
      let history = data.scheduleHistory;
      return hasOnlyFields(data, getRegimenFields().concat(['name', 'form', 'scheduleHistory']))
        && isText(data.name, 80) && (data.deleted || data.name != '')
        && isMedicationForm(data.form)
        && isRegimen(data)
        && isList(history, 500)
        && isScheduleRevision(history[history.size() - 1]);
    }

    function getRegimenFields() {
      return ['strength', 'doseAmount', 'scheduledTimes', 'scheduledAmounts', 'startDate', 'endDate'];
    }

    function isRegimen(data) {
      return isOptionalText(data.strength, 40)
        && isAmount(data.doseAmount)
        && isClockTimeList(data.scheduledTimes)
        && isAmountList(data.scheduledAmounts)
        && isDay(data.startDate)
        && (data.endDate == null || isDay(data.endDate));
    }

    function isScheduleRevision(data) {
      return data.keys().hasOnly(getRegimenFields().concat(['kind', 'effectiveAt', 'offsetMinutes']))
        && isRegimen(data)
        && data.kind in ['entered', 'changed', 'stopped', 'resumed']
        && isInstant(data.effectiveAt)
        && isOffset(data.offsetMinutes);
    }

    function isContact(data) {
      return hasOnlyFields(data, ['name', 'phone', 'relation', 'isEmergency', 'order', 'messageTemplates'])
        && isText(data.name, 80) && (data.deleted || data.name != '')
        && (isPhone(data.phone) || (data.deleted && data.phone == ''))
        && isOptionalText(data.relation, 40)
        && data.isEmergency is bool
        && isOrder(data.order)
        && isTemplateList(data.messageTemplates);
    }

    function isTemplate(data) {
      return data.keys().hasOnly(['id', 'contactId', 'text', 'order'])
        && isId(data.id)
        && isId(data.contactId)
        && isRequiredText(data.text, 300)
        && isOrder(data.order);
    }

    function isDoctorQuestion(data) {
      return hasOnlyFields(data, ['text', 'order'])
        && isText(data.text, 200) && (data.deleted || data.text != '')
        && isOrder(data.order);
    }

    function isEvent(data, fields) {
      return hasOnlyFields(data, fields.concat(['offsetMinutes', 'originMonth']))
        && isOffset(data.offsetMinutes)
        && data.originMonth.matches('[0-9]{4}-(0[1-9]|1[0-2])')
        && (resource == null || data.originMonth == resource.data.originMonth);
    }

    function isOffPeriod(data) {
      return isEvent(data, ['startAt', 'endAt', 'endOffsetMinutes', 'note'])
        && isInstant(data.startAt)
        && (data.endAt == null
          || (isInstant(data.endAt) && data.endAt > data.startAt
            && data.endAt - data.startAt <= 24 * 60 * 60 * 1000))
        && (data.endOffsetMinutes == null || isOffset(data.endOffsetMinutes))
        && isOptionalText(data.note, 500);
    }

    function isDoseLog(data) {
      return isEvent(data, [
          'medicationId', 'medicationName', 'medicationStrength', 'medicationForm', 'amount',
          'status', 'takenAt', 'scheduledTime', 'scheduledDay', 'note'
        ])
        && isId(data.medicationId)
        && isText(data.medicationName, 80)
        && isOptionalText(data.medicationStrength, 40)
        && isMedicationForm(data.medicationForm)
        && isAmount(data.amount)
        && data.status in ['taken', 'skipped']
        && isInstant(data.takenAt)
        && (data.scheduledTime == null || data.scheduledTime.matches(getClockTimePattern()))
        && (data.scheduledDay == null || isDay(data.scheduledDay))
        && isOptionalText(data.note, 500);
    }

    function isSymptom(data) {
      return isEvent(data, ['type', 'otherText', 'severity', 'at', 'note'])
        && data.type in [
          'tremor', 'stiffness', 'slowness', 'dyskinesia', 'freezing', 'falls', 'pain', 'cramp',
          'dizziness', 'swallowing', 'sleep', 'mood', 'other'
        ]
        && isOptionalText(data.otherText, 80)
        && isInteger(data.severity, 1, 5)
        && isInstant(data.at)
        && isOptionalText(data.note, 500);
    }

    // Lists

    function isList(values, maxSize) {
      return values is list && values.size() <= maxSize;
    }

    // The split restores `values` only if every element is a string without a comma.
    function matchesEach(values, pattern) {
      let joined = values.join(',');
      return values == []
        || (joined.split(',') == values && (joined + ',').matches('(' + pattern + ',)+'));
    }

    function isIdList(values) {
      return isList(values, 100) && matchesEach(values, getIdPattern());
    }

    function isClockTimeList(values) {
      return isList(values, 8) && matchesEach(values, getClockTimePattern());
    }

    // Padding with valid amounts costs fewer of the 1,000 allowed expressions than size checks do.
    function isAmountList(values) {
      let padded = values.concat([1, 1, 1, 1, 1, 1, 1, 1]);
      return isList(values, 8)
        && isAmount(padded[0]) && isAmount(padded[1]) && isAmount(padded[2]) && isAmount(padded[3])
        && isAmount(padded[4]) && isAmount(padded[5]) && isAmount(padded[6]) && isAmount(padded[7]);
    }

    function isPhraseList(values) {
      let count = values.size();
      return isList(values, 6)
        && (count < 1 || isRequiredText(values[0], 200))
        && (count < 2 || isRequiredText(values[1], 200))
        && (count < 3 || isRequiredText(values[2], 200))
        && (count < 4 || isRequiredText(values[3], 200))
        && (count < 5 || isRequiredText(values[4], 200))
        && (count < 6 || isRequiredText(values[5], 200));
    }

    function isTemplateList(values) {
      let count = values.size();
      return isList(values, 5)
        && (count < 1 || isTemplate(values[0]))
        && (count < 2 || isTemplate(values[1]))
        && (count < 3 || isTemplate(values[2]))
        && (count < 4 || isTemplate(values[3]))
        && (count < 5 || isTemplate(values[4]));
    }

    // Values. `matches` is an error on anything but a string, which refuses the write.

    // The schemas count code points, as `matches` does. `size` counts an emoji twice.
    function isText(value, maxSize) {
      return value is string
        && (value.size() <= maxSize || value.matches('(?s).{0,' + string(maxSize) + '}'));
    }

    function isRequiredText(value, maxSize) {
      return value != '' && isText(value, maxSize);
    }

    function isOptionalText(value, maxSize) {
      return value == null || isText(value, maxSize);
    }

    function getIdPattern() {
      return '[A-Za-z0-9-]{1,64}';
    }

    function getClockTimePattern() {
      return '([01][0-9]|2[0-3]):[0-5][0-9]';
    }

    function isId(value) {
      return value.matches(getIdPattern());
    }

    function isDay(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isPhone(value) {
      return value.matches('[+][1-9][0-9]{1,14}');
    }

    // The JavaScript SDK sends -0 as a float.
    function isInteger(value, minimum, maximum) {
      return (value is int || value == 0) && value >= minimum && value <= maximum;
    }

    function isInstant(value) {
      return isInteger(value, 0, 7258118400000);
    }

    function isOffset(value) {
      return isInteger(value, -1080, 1080);
    }

    function isOrder(value) {
      return isInteger(value, 0, 1000000);
    }

    function isAmount(value) {
      return value is number && value > 0 && value <= 9999;
    }

    function isMedicationForm(value) {
      return value in ['tablet', 'capsule', 'patch', 'liquid', 'injection', 'other'];
    }
  }
}
