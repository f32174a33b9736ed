rules_version = '2';

service firebase.storage {
  match /b/{bucket}/o {
    match /classes/{classId}/transfers/{transferId} {

      // Equals its namesake in protocol/limits.ts.
      function MAX_FILE_SIZE_BYTES() { return 209715200; }

      function hasRole(role) {
        return request.auth != null && request.auth.token.role == role;
      }

      function isTeacher() {
        return hasRole('teacher')
          && firestore.get(/databases/(default)/documents/classes/$(classId)).data.teacherId == request.auth.uid;
      }

      function isActiveStudent() {
        return hasRole('student')
          && request.auth.token.classId == classId
          && firestore.get(/databases/(default)/documents/classes/$(classId)/memberships/$(request.auth.uid))
            .data.status == 'active';
      }

      allow get: if isActiveStudent() || isTeacher();
      // An overwrite also counts as create, and would change a file that students are downloading.
      allow create: if isTeacher() && resource == null && request.resource.size <= MAX_FILE_SIZE_BYTES();
      allow delete: if isTeacher();
    }
  }
}
