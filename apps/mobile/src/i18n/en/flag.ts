export const flag = {
  zeroSales: 'Zero sales',
  label: {
    mock_location: 'Simulated location',
    impossible_travel: 'Unusual travel',
    duplicate_photo: 'Repeated photo',
    outside_geofence: 'Outside area',
    location_unavailable: 'No location',
    clock_adjusted: 'Time adjusted',
    backdated_check_out: 'Closed later',
    captured_after_cancellation: 'Visited after cancelling',
  },
  mockLocation: {
    check_in: 'At the {{time}} check-in, the phone reported that an app supplied its location.',
    check_out: 'At the {{time}} check-out, the phone reported that an app supplied its location.',
  },
  impossibleTravel: {
    check_in:
      'The {{time}} check-in was {{distance}} from the position recorded {{duration}} earlier, which would take more than {{speed}}\u00a0km/h.',
    check_out:
      'The {{time}} check-out was {{distance}} from the position recorded {{duration}} earlier, which would take more than {{speed}}\u00a0km/h.',
  },
  underOneMinute: 'less than 1\u00a0min',
  outsideGeofence: {
    check_in: 'The {{time}} check-in was {{distance}} from the store, accurate to {{accuracy}}.',
    check_out: 'The {{time}} check-out was {{distance}} from the store, accurate to {{accuracy}}.',
  },
  clockAhead: 'At {{time}}, the phone’s clock was {{duration}} ahead of the actual time.',
  clockBehind: 'At {{time}}, the phone’s clock was {{duration}} behind the actual time.',
  clockDiffered: 'At {{time}}, the phone’s clock was more than 10\u00a0min from the actual time.',
  locationUnavailable: 'The phone could not find its location at the {{time}} check-out.',
  backdatedCheckOut:
    'The visit was left open and closed on a later day. The check-out shows the last activity on site, at {{time}}.',
  capturedAfterCancellation:
    'This visit was cancelled, and a check-in arrived afterwards. The phone may have been offline.',
  duplicatePhoto: 'The photo taken at {{time}} is the same file as one from another visit.',
  duplicatePhotoOf:
    'The photo taken at {{time}} is the same file as one from the visit to {{store}} on {{date}}.',
  openOtherVisit: 'Open that visit',
};
