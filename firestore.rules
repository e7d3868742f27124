rules_version = '2';

// A path or operation that is not allowed here is denied. The Functions use the Admin SDK, which bypasses
// these rules; roles, business status, prices and orders are written only there.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isOwner(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // An ID token outlives a revoked role or a deleted account by up to an hour.
    function hasCurrentRole() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data.role == request.auth.token.role;
    }

    function isStaff() {
      return isSignedIn() && request.auth.token.get('role', null) == 'staff' && hasCurrentRole();
    }

    function canWriteAsOwner(userId) {
      return isOwner(userId) && hasCurrentRole();
    }

    // The maximum lengths repeat domain/src/common/limits.ts.
    function isRequiredText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function isValidProfileUpdate(profile, changedKeys) {
      return changedKeys.hasOnly(['name', 'phone', 'locale', 'pushEnabled'])
        && (!('name' in changedKeys) || isRequiredText(profile.name, 100))
        && (!('phone' in changedKeys) || profile.phone.matches('[+][1-9][0-9]{5,16}'))
        && profile.locale in ['en', 'zh', 'ms']
        && profile.pushEnabled is bool;
    }

    // Rules cannot count documents, so the limit of 20 addresses is a limit to the IDs 0 to 19.
    function isValidAddress(address, userId, addressId) {
      return addressId.matches('1?[0-9]')
        && address.keys().hasOnly(['id', 'userId', 'label', 'line1', 'city', 'postcode', 'state', 'isDefault'])
        && address.id == addressId
        && address.userId == userId
        && isRequiredText(address.label, 100)
        && isRequiredText(address.line1, 200)
        && isRequiredText(address.city, 100)
        && isRequiredText(address.state, 100)
        && address.postcode.matches('[0-9]{5}')
        && address.isDefault is bool;
    }

    function isValidFavorite(favorite, productId) {
      return favorite == { 'productId': productId }
        && exists(/databases/$(database)/documents/products/$(productId));
    }

    function isVisibleProduct(productId) {
      return get(/databases/$(database)/documents/products/$(productId)).data.isVisible == true;
    }

    function isOrderOwner(orderId) {
      return isOwner(get(/databases/$(database)/documents/orders/$(orderId)).data.userId);
    }

    match /users/{userId} {
      allow read: if isOwner(userId) || isStaff();
      allow update: if canWriteAsOwner(userId)
        && isValidProfileUpdate(request.resource.data, request.resource.data.diff(resource.data).affectedKeys());

      match /addresses/{addressId} {
        allow read: if isOwner(userId);
        allow create, update: if canWriteAsOwner(userId) && isValidAddress(request.resource.data, userId, addressId);
        allow delete: if canWriteAsOwner(userId);
      }

      match /favorites/{productId} {
        allow read: if isOwner(userId);
        allow create, update: if canWriteAsOwner(userId) && isValidFavorite(request.resource.data, productId);
        allow delete: if canWriteAsOwner(userId);
      }

      match /monthlySpending/{month} {
        allow read: if isOwner(userId);
      }
    }

    match /businessProfiles/{userId} {
      allow read: if isOwner(userId) || isStaff();

      match /contractPrices/{productId} {
        allow read: if isOwner(userId) || isStaff();
      }
    }

    match /products/{productId} {
      allow read: if isStaff() || (isSignedIn() && resource.data.isVisible == true);

      match /priceHistory/{entryId} {
        allow read: if isStaff() || (isSignedIn() && isVisibleProduct(productId));
      }
    }

    match /categories/{categoryId} {
      allow read: if isSignedIn();
    }

    match /serviceAreas/{postcode} {
      allow read: if isSignedIn();
    }

    match /settings/{settingsId} {
      allow read: if isSignedIn();
    }

    match /suppliers/{supplierId} {
      allow read: if isStaff();
    }

    match /priceSheetPublications/{publicationId} {
      allow read: if isStaff();

      match /pages/{pageId} {
        allow read: if isStaff();
      }
    }

    match /orders/{orderId} {
      allow read: if isStaff() || isOwner(resource.data.userId);

      match /statusEvents/{status} {
        allow read: if isStaff() || isOrderOwner(orderId);
      }

      match /payments/{paymentId} {
        allow read: if isStaff() || isOrderOwner(orderId);
      }
    }
  }
}
