<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">キジツ</string>
    <string name="widget_small_name">次の期限</string>
    <string name="widget_small_description">次の期限と残り日数を表示します。</string>
    <string name="widget_medium_name">これからの期限</string>
    <string name="widget_medium_description">直近3件の期限と残り日数を表示します。</string>
    <string name="widget_open_app">キジツを開くと期限が表示されます</string>
</resources>
